import { AppState } from 'react-native';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { logError } from '~/shared/lib/logError';

/** WCError's deviceNotPaired and watchAppNotInstalled: the normal case for most users. */
const NO_WATCH_APP_ERROR_CODES = [7005, 7006];
/** The session activates asynchronously, so the first send after launch can fail. */
const RETRY_DELAY_MS = 1000;
const MAX_RETRY_COUNT = 3;

type ContextErrorEvent = { error: { code: number } };

/**
 * Returns a function that sends a snapshot to the watch. The system does not queue a context that
 * it rejects, so the latest snapshot is sent again whenever the watch may have become available.
 */
export function createWatchSender(): (snapshot: WidgetSnapshot) => void {
  let latestSnapshot: WidgetSnapshot | undefined;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendContext(): void {
    if (!latestSnapshot) return;
    // Without `sentAt`, the system would not deliver an unchanged snapshot to a reinstalled app.
    updateApplicationContext({ snapshot: JSON.stringify(latestSnapshot), sentAt: Date.now() });
  }

  function startDelivery(): void {
    clearTimeout(retryTimer);
    retryCount = 0;
    sendContext();
  }

  function handleError({ error }: ContextErrorEvent): void {
    if (NO_WATCH_APP_ERROR_CODES.includes(error.code)) return;
    if (retryCount === MAX_RETRY_COUNT) {
      logError('Cannot send the snapshot to the watch', `WCError code=${error.code}`);
      return;
    }
    retryCount += 1;
    retryTimer = setTimeout(sendContext, RETRY_DELAY_MS);
  }

  watchEvents.addListener<ContextErrorEvent>('application-context-error', handleError);
  watchEvents.addListener('paired', startDelivery);
  watchEvents.addListener('installed', startDelivery);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') startDelivery();
  });

  return (snapshot) => {
    latestSnapshot = snapshot;
    startDelivery();
  };
}
