import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

const DATE_FORMAT = 'YYYY-MM-DD';

export interface Usage {
  /** The local calendar date of the week's Monday. */
  weekStart: string;
  aiScans: number;
  liveSessions: number;
}

/** Returns the calendar date on which the counters of the week from `weekStart` reset. */
export function getResetDate(weekStart: string): string {
  return dayjs(weekStart).add(1, 'week').format(DATE_FORMAT);
}

/** Returns `storedUsage` while its week lasts, and zero counters afterwards. */
export function getCurrentUsage(storedUsage: Usage | undefined, now: Date): Usage {
  const weekStart = dayjs(now).startOf('isoWeek').format(DATE_FORMAT);
  // Flying west can move the local date back from Monday to Sunday; the stored week then continues.
  const currentWeekStarts = [weekStart, getResetDate(weekStart)];
  if (storedUsage && currentWeekStarts.includes(storedUsage.weekStart)) return storedUsage;
  return { weekStart, aiScans: 0, liveSessions: 0 };
}
