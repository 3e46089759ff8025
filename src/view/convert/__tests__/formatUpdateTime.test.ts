import { formatUpdateTime } from '../model/formatUpdateTime';

const NOW = new Date('2027-01-09T12:00:00');

it.each([
  ['2027-01-09T12:05:00', 'Updated just now'],
  ['2027-01-09T11:59:30', 'Updated just now'],
  ['2027-01-09T11:59:00', 'Updated 1 minute ago'],
  ['2027-01-09T11:56:00', 'Updated 4 minutes ago'],
  ['2027-01-09T11:00:00', 'Updated today, 11:00'],
])('describes rates of %s at noon as "%s"', (fetchedAt, expected) => {
  expect(formatUpdateTime(fetchedAt, NOW, 'en-GB')).toBe(expected);
});
