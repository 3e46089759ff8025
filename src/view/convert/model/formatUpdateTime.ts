import dayjs from 'dayjs';
import { t } from 'i18next';

import { formatTimestamp } from '~/shared/lib/formatDate';

const MINUTES_PER_HOUR = 60;

/** Formats "Updated 4 minutes ago" during the first hour and "Updated today, 9:37" after it. */
export function formatUpdateTime(fetchedAt: string, now: Date, locale: string): string {
  const ageMinutes = dayjs(now).diff(fetchedAt, 'minute');
  if (ageMinutes < 1) return t('convert.updatedJustNow');
  if (ageMinutes < MINUTES_PER_HOUR) return t('convert.updatedMinutesAgo', { count: ageMinutes });
  return t('convert.updatedAt', { time: formatTimestamp(fetchedAt, now, locale) });
}
