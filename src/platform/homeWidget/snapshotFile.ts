import { widgetSnapshotSchema, type WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { readJsonFile, writeJsonFile } from './jsonFiles';

const FILE_NAME = 'widgetSnapshot.json';

export function readSnapshotFile(): WidgetSnapshot | null {
  return readJsonFile(FILE_NAME, widgetSnapshotSchema);
}

export function writeSnapshotFile(snapshot: WidgetSnapshot): void {
  writeJsonFile(FILE_NAME, snapshot);
}
