import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { updateHomeWidgets } from './homeWidgets';
import { writeSnapshotFile } from './snapshotFile';

export async function publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  writeSnapshotFile(snapshot);
  await updateHomeWidgets(snapshot);
}
