import { summarizeSeries } from '../summarizeSeries';

function createPoints(rates) {
  return rates.map((rate, index) => ({ date: `2027-01-0${index + 1}`, rate }));
}

it('returns null for an empty series', () => {
  expect(summarizeSeries([])).toBeNull();
});

it('finds the minimum and the maximum with their dates', () => {
  expect(summarizeSeries(createPoints([150, 146, 153, 151]))).toMatchObject({
    min: { date: '2027-01-02', rate: 146 },
    max: { date: '2027-01-03', rate: 153 },
  });
});

it('dates the extremes of a flat series at its latest point', () => {
  expect(summarizeSeries(createPoints([3.6725, 3.6725]))).toMatchObject({
    min: { date: '2027-01-02' },
    max: { date: '2027-01-02' },
  });
});

it.each([
  ['a rise', [150, 140, 153], '2.00'],
  ['a fall of a tiny rate', [0.00003, 0.000027], '-10.00'],
  ['one point', [150], '0.00'],
  ['a redenomination of the target currency', [13000, 13000, 122], '-6.15'],
  ['a redenomination of the source currency', [1 / 13000, 1 / 122], '6.56'],
  ['two redenominations', [4e9, 4e6, 4.2], '5.00'],
  ['a tenfold devaluation', [1507.5, 15075], '900.00'],
  ['a fortyfold devaluation', [42000, 1680000], '3900.00'],
])('calculates the change across %s', (_title, rates, expected) => {
  expect(summarizeSeries(createPoints(rates)).changePercent.toFixed(2)).toBe(expected);
});

it('restates the rates before a redenomination in the new unit', () => {
  const { points } = summarizeSeries(createPoints([13000, 12500, 122]));

  expect(points.map(({ rate }) => rate)).toEqual([130, 125, 122]);
});

it('dates a redenomination at the first rate in the new unit', () => {
  expect(summarizeSeries(createPoints([13000, 122, 121])).redenominationDate).toBe('2027-01-02');
});
