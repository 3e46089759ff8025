import { getCurrentUsage } from '../model/getCurrentUsage';

// The tests run in America/New_York, where daylight saving time starts on Sunday 14 March 2027.
const storedUsage = { weekStart: '2027-03-08', aiScans: 3, liveSessions: 4 };

it('keeps the counters until Sunday ends', () => {
  expect(getCurrentUsage(storedUsage, new Date('2027-03-14T23:59:59-04:00'))).toBe(storedUsage);
});

it('resets at local midnight on Monday after a daylight saving change', () => {
  expect(getCurrentUsage(storedUsage, new Date('2027-03-15T00:00:00-04:00'))).toEqual({
    weekStart: '2027-03-15',
    aiScans: 0,
    liveSessions: 0,
  });
});

it('keeps the counters when a flight west moves the local date back to Sunday', () => {
  expect(getCurrentUsage(storedUsage, new Date('2027-03-07T20:00:00-05:00'))).toBe(storedUsage);
});

it('starts the current week after a clock that was far ahead is corrected', () => {
  expect(getCurrentUsage(storedUsage, new Date('2027-01-06T12:00:00-05:00')).weekStart).toBe(
    '2027-01-04'
  );
});
