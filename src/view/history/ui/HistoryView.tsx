import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  HISTORY_FILTERS,
  useDeleteEntry,
  useHistoryEntries,
  useHistoryExport,
  type HistoryFilter,
} from '~/entity/history';
import { AdBanner } from '~/feature/featureGate';
import { Button, Screen, SegmentedControl, TabHeader } from '~/shared/ui';

import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';

export function HistoryView(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const { entries, loadNextPage } = useHistoryEntries(filter);
  const deleteEntry = useDeleteEntry();
  const csvExport = useHistoryExport();

  const exportButton = (
    <Button
      label={t('history.export')}
      icon="share-outline"
      tone="surface"
      size="compact"
      isDisabled={entries.length === 0}
      isLoading={csvExport.isPending}
      onPress={() => csvExport.mutate(filter)}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.history')} accessory={exportButton} />
      <View className="px-4 pb-1">
        <SegmentedControl
          options={HISTORY_FILTERS.map((value) => ({
            value,
            label: t(`history.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {entries.length === 0 ? (
        <EmptyHistory filter={filter} />
      ) : (
        <HistoryList
          key={filter}
          entries={entries}
          onEndReached={loadNextPage}
          onDelete={deleteEntry}
        />
      )}
      <AdBanner placement="history" />
    </Screen>
  );
}
