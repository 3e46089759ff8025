export { createWidgetSnapshot } from './model/createWidgetSnapshot';
export { getWidgetTexts } from './model/getWidgetTexts';
export { refreshWidgetSnapshot } from './model/refreshWidgetSnapshot';
export { useWidgetSnapshot } from './model/useWidgetSnapshot';
export { useWidgetSnapshotSync } from './model/useWidgetSnapshotSync';
export { useWidgetPairs } from './model/widgetPairs';
