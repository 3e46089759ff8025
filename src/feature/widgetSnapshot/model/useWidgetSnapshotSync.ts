import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRateSnapshot } from '~/entity/rate';
import { logError } from '~/shared/lib/logError';
import { useServices } from '~/shared/services';

import { syncWidgetHistory } from './syncWidgetHistory';
import { useWidgetSnapshot } from './useWidgetSnapshot';
import { useWidgetPairs } from './widgetPairs';

/** Keeps the 30-day series current and publishes each rebuilt snapshot. */
export function useWidgetSnapshotSync(): void {
  const services = useServices();
  useQuery({
    queryKey: ['widgetHistorySync', useWidgetPairs(), useRateSnapshot()?.fetchedAt],
    queryFn: () => syncWidgetHistory(services).then(() => null),
    notifyOnChangeProps: [],
  });

  const { data: snapshot, dataUpdatedAt, isPlaceholderData } = useWidgetSnapshot();
  useEffect(() => {
    if (!snapshot || isPlaceholderData) return;
    services
      .publishWidgetSnapshot(snapshot)
      .catch((error: unknown) => logError('Cannot publish the widget snapshot', error));
    // With `dataUpdatedAt`, an unchanged snapshot is published too, which retries a failure.
  }, [services, snapshot, isPlaceholderData, dataUpdatedAt]);
}
