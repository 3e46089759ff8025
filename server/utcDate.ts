import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the UTC calendar date of `time` as YYYY-MM-DD, a format that sorts chronologically. */
export function getUtcDate(time: Date = new Date()): string {
  return dayjs.utc(time).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}
