import dayjs from 'dayjs';
import { groupBy, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { HistoryListEntry } from '~/entity/history';
import { flattenSections, type SectionRow } from '~/shared/lib/flattenSections';
import { formatDate } from '~/shared/lib/formatDate';

export function groupEntriesByDay(
  entries: HistoryListEntry[],
  now: Date,
  locale: string,
  t: TFunction
): SectionRow<HistoryListEntry>[] {
  function formatDayTitle(date: string): string {
    const day = dayjs(date);
    if (day.isSame(now, 'day')) return t('history.today');
    if (day.add(1, 'day').isSame(now, 'day')) return t('history.yesterday');
    return upperFirst(
      formatDate(date, day.isSame(now, 'year') ? 'weekdayDayMonth' : 'dayMonthYear', locale)
    );
  }

  const entriesByDate = groupBy(entries, ({ createdAt }) => dayjs(createdAt).format('YYYY-MM-DD'));
  return flattenSections(
    Object.entries(entriesByDate).map(([date, values]) => ({ title: formatDayTitle(date), values }))
  );
}
