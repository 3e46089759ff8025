import dayjs from 'dayjs';
import { t } from 'i18next';

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/**
 * Formats an instant, an ISO timestamp or a YYYY-MM-DD calendar date. dayjs reads the last as
 * local midnight, so it does not shift with the time zone.
 */
export function formatDate(date: Date | string, format: DateFormat, locale: string): string {
  return new Intl.DateTimeFormat(locale, DATE_FORMATS[format]).format(dayjs(date).toDate());
}

/** Formats "8 Dec", with the year when that is not the year of `now`. */
export function formatDay(date: Date | string, now: Date, locale: string): string {
  return formatDate(date, dayjs(date).isSame(now, 'year') ? 'dayMonth' : 'dayMonthYear', locale);
}

/** Formats "today, 9:37", "yesterday, 21:40" or "8 Dec, 21:40". */
export function formatTimestamp(date: Date | string, now: Date, locale: string): string {
  const time = formatDate(date, 'time', locale);
  if (dayjs(date).isSame(now, 'day')) return t('common.todayAt', { time });
  if (dayjs(date).add(1, 'day').isSame(now, 'day')) return t('common.yesterdayAt', { time });
  return t('common.dateAt', { date: formatDay(date, now, locale), time });
}
