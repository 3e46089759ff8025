import { noop } from 'es-toolkit';

import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

/** Only iOS has a watch app. */
export function createWatchSender(): (snapshot: WidgetSnapshot) => void {
  return noop;
}
