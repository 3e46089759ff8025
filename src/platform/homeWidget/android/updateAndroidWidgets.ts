import { requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGETS } from '@core/widget/widgetCatalog';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { renderPlacedWidget } from './renderPlacedWidget';

export async function updateAndroidWidgets(snapshot: WidgetSnapshot): Promise<void> {
  for (const { nativeName } of Object.values(WIDGETS)) {
    await requestWidgetUpdate({
      widgetName: nativeName,
      renderWidget: (widgetInfo) => renderPlacedWidget(widgetInfo, snapshot),
    });
  }
}
