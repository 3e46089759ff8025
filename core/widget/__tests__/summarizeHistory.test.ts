import Big from 'big.js';

import { summarizeHistory } from '../summarizeHistory';

function summarizeRates(ratesByDate, latestRate, rateDate = '2027-01-08') {
  const quote = { marketRate: new Big(latestRate), rateDate, fetchedAt: '2027-01-10T09:00:00Z' };
  const history = Object.entries(ratesByDate).map(([date, rate]) => ({ date, rate }));
  return summarizeHistory(quote, history, 'en-US');
}

it.each([
  [101, { direction: 'up', text: '▲ 1.00%' }],
  [99.5, { direction: 'down', text: '▼ 0.50%' }],
  [100.001, { direction: 'flat', text: '0.00%' }],
])('describes the change from 100 to %d', (latestRate, expectedChange) => {
  expect(summarizeRates({ '2027-01-07': 100 }, latestRate).change).toEqual(expectedChange);
});

it("compares with the day before the rate's own date", () => {
  const { change } = summarizeRates({ '2027-01-07': 100, '2027-01-08': 101 }, 102);

  expect(change.text).toBe('▲ 2.00%');
});

it('compares the last two days when one side of the pair has an old rate', () => {
  const { change } = summarizeRates(
    { '2026-12-31': 90, '2027-01-07': 100, '2027-01-08': 101 },
    101,
    '2027-01-01'
  );

  expect(change.text).toBe('▲ 1.00%');
});

it('has no daily change when the history is a week old', () => {
  expect(summarizeRates({ '2027-01-01': 100 }, 110).change).toBeUndefined();
});

it('has neither a change nor a trend without history', () => {
  expect(summarizeRates({}, 100)).toEqual({});
});

it('scales the line between its minimum and maximum and ends it at the latest rate', () => {
  const { trend } = summarizeRates({ '2027-01-06': 104, '2027-01-07': 100 }, 101);

  expect(trend).toEqual({ line: [1, 0, 0.25], minText: '100.00', maxText: '104.00' });
});

it('draws a pegged rate as a level line despite rounding noise', () => {
  const { trend } = summarizeRates({ '2027-01-06': 655.95701, '2027-01-07': 655.95699 }, 655.957);

  expect(trend.line).toEqual([0.5, 0.5, 0.5]);
});
