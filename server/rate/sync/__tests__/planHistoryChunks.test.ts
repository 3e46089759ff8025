import { addDays } from '../../../utcDate';
import { planHistoryChunks } from '../planHistoryChunks';

it('starts an empty database with the last 14 days', () => {
  expect(planHistoryChunks(undefined, '2026-03-16')[0]).toEqual({
    startDate: '2026-03-02',
    endDate: '2026-03-16',
  });
});

it('ends the backfill five years ago', () => {
  expect(planHistoryChunks(undefined, '2026-03-16').at(-1).startDate).toBe('2021-03-16');
});

it('backfills in adjoining chunks, newest first', () => {
  const chunks = planHistoryChunks(undefined, '2026-03-16');

  const startDates = chunks.slice(0, -1).map(({ startDate }) => startDate);
  expect(chunks.slice(1).map(({ endDate }) => addDays(endDate, 1))).toEqual(startDates);
});

it('fetches only the revisable days once five years are covered', () => {
  const coverage = { startDate: '2021-03-15', endDate: '2026-03-15' };

  expect(planHistoryChunks(coverage, '2026-03-16')).toEqual([
    { startDate: '2026-03-01', endDate: '2026-03-16' },
  ]);
});

it('closes the gap after downtime, oldest chunk first', () => {
  const coverage = { startDate: '2020-11-15', endDate: '2025-11-15' };

  expect(planHistoryChunks(coverage, '2026-03-16')).toEqual([
    { startDate: '2025-11-01', endDate: '2026-01-29' },
    { startDate: '2026-01-30', endDate: '2026-03-16' },
  ]);
});
