import { getRateSnapshot } from '~/entity/rate';
import { syncStoredSeries } from '~/entity/rateHistory';
import type { AppServices } from '~/shared/services';

import { getWidgetPairs } from './widgetPairs';

export const WIDGET_HISTORY_RANGE = '1M';

export async function syncWidgetHistory(services: AppServices): Promise<void> {
  const rates = getRateSnapshot(services.database);
  if (!rates) return;

  await syncStoredSeries(services, {
    range: WIDGET_HISTORY_RANGE,
    currencyCodes: getWidgetPairs(services.database).flatMap(({ from, to }) => [from, to]),
    ratesFetchedAt: rates.fetchedAt,
  });
}
