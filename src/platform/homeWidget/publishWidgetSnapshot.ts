import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { updateHomeWidgets } from './homeWidgets';
import { writeSnapshotFile } from './snapshotFile';
import { createWatchSender } from '../watch/createWatchSender';

const sendWatchSnapshot = createWatchSender();

export async function publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  sendWatchSnapshot(snapshot);
  writeSnapshotFile(snapshot);
  await updateHomeWidgets(snapshot);
}
