import { syncEntitlement } from '~/entity/entitlement';
import { refreshRates } from '~/entity/rate';
import type { AppServices } from '~/shared/services';

import { createWidgetSnapshot } from './createWidgetSnapshot';
import { syncWidgetHistory } from './syncWidgetHistory';

/**
 * Refreshes the inputs and publishes the snapshot without React. An input that cannot be refreshed
 * keeps its stored value, and its error is thrown after publishing.
 */
export async function refreshWidgetSnapshot(services: AppServices): Promise<void> {
  const refreshes = [
    syncEntitlement(services),
    refreshRates(services).then(() => syncWidgetHistory(services)),
  ];
  await Promise.allSettled(refreshes);
  await services.publishWidgetSnapshot(createWidgetSnapshot(services.database));
  await Promise.all(refreshes);
}
