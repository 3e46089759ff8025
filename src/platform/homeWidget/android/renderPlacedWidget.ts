import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { layOutWidget } from '@core/widget/layout/layOutWidget';
import { WIDGET_KINDS, WIDGETS } from '@core/widget/widgetCatalog';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { findPairIndex } from './findPairIndex';
import { getPlacedWidget } from './placedWidgets';
import { renderLayout } from './renderLayout';

/** Android widgets resize freely. From this height on, the large layout fits. */
const LARGE_MIN_HEIGHT_DP = 310;

export function renderPlacedWidget(
  { widgetName, widgetId, width, height }: WidgetInfo,
  snapshot: WidgetSnapshot
): WidgetRepresentation {
  const kind = WIDGET_KINDS.find((candidate) => WIDGETS[candidate].nativeName === widgetName);
  if (!kind) throw new Error(`Unknown widgetName=${widgetName}`);

  const { sizes } = WIDGETS[kind];
  const size = height >= LARGE_MIN_HEIGHT_DP && sizes.includes('large') ? 'large' : sizes[0];
  const { pairCode, ...state } = getPlacedWidget(widgetId);
  const pairIndex = findPairIndex(snapshot.pairs, pairCode);
  return renderLayout(
    layOutWidget(snapshot, { ...state, kind, pairIndex, size, width, height }, new Date())
  );
}
