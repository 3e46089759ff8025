import { findPrices } from '../findPrices';

describe('findPrices', () => {
  it.each([
    ['Margherita 8,50 € 11,00 €', ['8,50 €', '11,00 €']],
    ['€5 €7', ['€5', '€7']],
    ['EUR 5 EUR 7', ['EUR 5', 'EUR 7']],
    ['€ 12 € 15', ['€ 12', '€ 15']],
    ['12 € 15 €', ['12 €', '15 €']],
    ['2 150000 300000', ['2', '150000', '300000']],
    ['120/150', ['120', '150']],
    ['$5$10', ['$5', '$10']],
    ['M 4.50 L 5.50', ['4.50', '5.50']],
    ['4.50/6.50', ['4.50', '6.50']],
    ['8.50-12.00', ['8.50', '12.00']],
    ['2 x 1,99 3,98 A', ['1,99', '3,98']],
    ['Cola 0,33l 2,80', ['2,80']],
    ['Coupon -$1.00', ['-$1.00']],
    ['2  120.00', ['2', '120.00']],
    ['ラーメン　９８０円', ['９８０円']],
    ['12元1份', ['12元', '1']],
  ])('locates the prices of "%s"', (line, expected) => {
    const prices = findPrices(line);

    expect(prices.map(({ start, end }) => line.slice(start, end))).toEqual(expected);
  });

  it('skips the time after a date in a currency that uses the colon as decimal mark', () => {
    expect(findPrices('2027-01-09 12:30', 'SEK')).toEqual([]);
  });
});
