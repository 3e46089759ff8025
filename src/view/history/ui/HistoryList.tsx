import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryListEntry } from '~/entity/history';
import { useLocale } from '~/shared/i18n';
import { useNow } from '~/shared/lib/useNow';
import { SCREEN_MARGIN } from '~/shared/theme';
import { GroupedRow } from '~/shared/ui';

import { HistoryRow } from './HistoryRow';
import { groupEntriesByDay } from '../model/groupEntriesByDay';

interface HistoryListProps {
  entries: HistoryListEntry[];
  onEndReached(): void;
  onDelete(id: string): void;
}

export function HistoryList({ entries, onEndReached, onDelete }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const rows = useMemo(() => groupEntriesByDay(entries, now, locale, t), [entries, now, locale, t]);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ value }) => value.id}
      renderItem={({ item }) => (
        <GroupedRow {...item}>
          <HistoryRow entry={item.value} onDelete={() => onDelete(item.value.id)} />
        </GroupedRow>
      )}
      onEndReached={onEndReached}
      // By default the list would keep its position and hide a new entry above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
    />
  );
}
