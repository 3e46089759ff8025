import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { applyWidgetKey } from '@core/widget/applyWidgetKey';
import { layOutInvitation } from '@core/widget/layout/messageLayouts';
import { getWidgetTexts } from '~/feature/widgetSnapshot';
import { initializeI18n } from '~/shared/i18n';

import { deletePlacedWidget, getPlacedWidget, savePlacedWidget } from './placedWidgets';
import { renderLayout } from './renderLayout';
import { renderPlacedWidget } from './renderPlacedWidget';
import { readSnapshotFile } from '../snapshotFile';

/** Runs without a screen when a widget is added, resized, pressed, removed or due for its periodic update. */
export async function handleWidgetEvent({
  widgetInfo,
  widgetAction,
  clickAction,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const { widgetId } = widgetInfo;
  if (widgetAction === 'WIDGET_DELETED') return deletePlacedWidget(widgetId);

  if (clickAction) {
    const placedWidget = getPlacedWidget(widgetId);
    savePlacedWidget(widgetId, { ...placedWidget, ...applyWidgetKey(placedWidget, clickAction) });
  }

  const snapshot = readSnapshotFile();
  if (snapshot) return renderWidget(renderPlacedWidget(widgetInfo, snapshot));

  await initializeI18n();
  renderWidget(renderLayout(layOutInvitation(getWidgetTexts(), 'small')));
}
