import { extractReceiptRows } from '@test/server/extractReceiptRows';

describe('items', () => {
  it.each([
    [
      'cash and change',
      'Soup|22.00; Subtotal|22.00; Tax|1.76; Total|23.76; Cash|50.00; Change|26.24',
    ],
    ['a line without a price', 'Soup|22.00; no onions; Total|22.00'],
    ['the numbers of the header', 'Table|12; 09.01.2027|12.30; Soup|22.00; Total|22.00'],
    ['a payment above the total', 'Soup|22.00; Visa|22.00; Total|22.00'],
    ['a free extra', 'Soup|22.00; Bread|0.00; Total|22.00'],
    ['a saving that is already deducted', 'Soup|22.00; Discount|3.00; Total|22.00'],
  ])('omits %s', (_, receipt) => {
    expect(extractReceiptRows(receipt).items).toEqual([['Soup', 22]]);
  });

  it.each([
    ['Discount|-2.00; Total|20.00', 'Discount', -2],
    ['Rabatt|2,00-; Summe|20,00', 'Rabatt', -2],
    ['Coupon|2.00; Total|20.00', 'Coupon', -2],
    ['Happy hour|(2.00); Total|20.00', 'Happy hour', -2],
    ['Happy hour|2.00; Total|20.00', 'Happy hour', -2],
    ['Subtotal|22.00; Service charge|2.20; Total|24.20', 'Service charge', 2.2],
    ['Subtotal|22.00; Tax|1.32; Rounding|-0.02; Total|23.30', 'Rounding', -0.02],
    ['Chocolate bar|2.00; Total|24.00', 'Chocolate bar', 2],
    ['Pancakes|1679; Total|38.79', 'Pancakes', 16.79],
  ])('reads the second item of "Soup|22.00; %s"', (rows, label, amount) => {
    expect(extractReceiptRows(`Soup|22.00; ${rows}`).items).toEqual([
      ['Soup', 22],
      [label, amount],
    ]);
  });

  it('removes a pound sign that is read as a digit', () => {
    expect(extractReceiptRows('Milk|22.00; Eggs|23.10; Total|5.10; Visa|5.10').items).toEqual([
      ['Milk', 2],
      ['Eggs', 3.1],
    ]);
  });

  it('lists the items below a card slip', () => {
    expect(extractReceiptRows('Amount|7.00; Tea|4.00; Bun|3.00; Visa|7.00').items).toEqual([
      ['Tea', 4],
      ['Bun', 3],
    ]);
  });

  it('does not list the subtotal in place of illegible items', () => {
    expect(extractReceiptRows('Tea; Subtotal|10.00; Tax|0.80; Total|10.80').items).toEqual([]);
  });

  it('keeps a misread item as it is read', () => {
    expect(extractReceiptRows('Tea|3.90; Bun|8.88; Total|12.70').items).toEqual([
      ['Tea', 3.9],
      ['Bun', 8.88],
    ]);
  });

  it('lists the items of a receipt whose total is cut off', () => {
    expect(extractReceiptRows('Tea|3.90; Bun|8.80').items).toEqual([
      ['Tea', 3.9],
      ['Bun', 8.8],
    ]);
  });

  it('returns no items for a page without prices', () => {
    expect(extractReceiptRows('Thank you; Room|12').items).toEqual([]);
  });
});

describe('quantities', () => {
  it.each([
    '2 Espresso|9.00',
    '2x Espresso|9.00',
    '2|X|Espresso|9.00',
    'Espresso x2|9.00',
    'Espresso|2|4.50|9.00',
    'Espresso|4.50|2|9.00 A',
    'Espresso (2 @4.50)|9.00',
    'Espresso|2 x4.509.00',
    '2 x 4.50; Espresso|9.00',
    'Espresso|9.00; 2 x 4.50',
    'Espresso; 2 x 4.50|9.00',
    'Espresso; 2 Ea. @ 4.50 TF|9.00',
    '2 x 4.50|9.00; Espresso',
    '4006381333931 Espresso|2|4.50|9.00',
  ])('labels "%s" with its quantity', (rows) => {
    expect(extractReceiptRows(`${rows}; Total|9.00`).items).toEqual([['2 × Espresso', 9]]);
  });

  it('labels a weighed item with its weight', () => {
    expect(extractReceiptRows('Bananen|1,50; 0,754 kg x 1,99 EUR/kg; Summe|1,50').items).toEqual([
      ['0.754 × Bananen', 1.5],
    ]);
  });

  it('does not read department codes as quantities', () => {
    const rows = '05 x Ham|2.19; 04 x Tuna|3.91; 02 x Kale|1.99; 10 x Jelly|1.30; Total|9.39';

    const labels = extractReceiptRows(rows).items.map(([label]) => label);

    expect(labels).toEqual(['Ham', 'Tuna', 'Kale', 'Jelly']);
  });

  it('keeps the menu number of a dish', () => {
    expect(extractReceiptRows('44 Green curry|11.00; Total|11.00').items).toEqual([
      ['44 Green curry', 11],
    ]);
  });
});
