import { calculatePairHistory } from '@core/rate/calculatePairHistory';

import { generateRateSeries } from '../generateRateSeries';

const FIVE_YEARS = { startDate: '2021-03-16', endDate: '2026-03-16' };

it('ends at the latest rates', () => {
  expect(generateRateSeries({ EUR: 0.9 }, FIVE_YEARS).at(-1)).toEqual({
    code: 'EUR',
    date: '2026-03-16',
    rate: 0.9,
  });
});

it('generates the same rates for a date in ranges of different lengths', () => {
  const week = generateRateSeries({ EUR: 0.9 }, { ...FIVE_YEARS, startDate: '2026-03-10' });

  expect(generateRateSeries({ EUR: 0.9 }, FIVE_YEARS).slice(-7)).toEqual(week);
});

it.each(['USDAED', 'EURXOF'])('keeps the pegged pair %s flat', (pair) => {
  const series = generateRateSeries({ AED: 3.6725, EUR: 0.9, XOF: 590.3613 }, FIVE_YEARS);

  const points = calculatePairHistory(pair, series, FIVE_YEARS.startDate);

  expect(new Set(points.map(({ rate }) => rate)).size).toBe(1);
});

it('moves a floating currency by 5% to 60% in five years', () => {
  const rates = generateRateSeries({ EUR: 0.9 }, FIVE_YEARS).map(({ rate }) => rate);

  const spread = Math.max(...rates) / Math.min(...rates);

  expect(spread).toBeGreaterThan(1.05);
  expect(spread).toBeLessThan(1.6);
});
