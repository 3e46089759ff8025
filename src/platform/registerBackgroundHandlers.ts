import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { syncOfflineData } from '~/feature/offlineMode';
import { refreshWidgetSnapshot } from '~/feature/widgetSnapshot';
import { logError } from '~/shared/lib/logError';
import type { GetServices } from '~/shared/services';

import { registerHomeWidgets } from './homeWidget/homeWidgets';

const TASK_NAME = 'refreshRates';
/** A lower bound: the system chooses the time, and iOS often waits for the night. */
const TASK_INTERVAL_MINUTES = 60;

/** An entry point calls this synchronously, because the system starts these handlers without a screen. */
export function registerBackgroundHandlers(getServices: GetServices): void {
  registerHomeWidgets(getServices);

  defineTask(TASK_NAME, async () => {
    try {
      const services = await getServices();
      await refreshWidgetSnapshot(services);
      await syncOfflineData(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('The background refresh failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }).catch((error: unknown) =>
    logError('Cannot schedule the background refresh', error)
  );
}
