import { WIDGET_SIZES, WIDGETS } from '@core/widget/widgetCatalog';
import { handleWidgetEvent } from '~/platform/homeWidget/android/handleWidgetEvent';
import { writeSnapshotFile } from '~/platform/homeWidget/snapshotFile';

import { buildAndroidTree } from './buildAndroidTree';
import { NOW } from './createTestSnapshot';
import { setCurrentTime } from '../app/interactions';

let lastWidgetId = 0;

function listViews(view) {
  return [view, ...view.children.flatMap(listViews)];
}

/** Plays the part of the launcher around the real task handler. */
export function placeAndroidWidget(
  kind,
  { size = WIDGETS[kind].sizes[0], colorScheme = 'light' } = {}
) {
  const { width, height } = WIDGET_SIZES[size];
  const widgetInfo = {
    widgetName: WIDGETS[kind].nativeName,
    widgetId: ++lastWidgetId,
    width,
    height,
  };
  let tree;
  setCurrentTime(NOW);

  const renderWidget = (schemes) => void (tree = buildAndroidTree(schemes[colorScheme]));
  const listProps = () => listViews(tree).map(({ props }) => props);
  const sendEvent = (widgetAction, clickAction) =>
    handleWidgetEvent({ widgetInfo, widgetAction, clickAction, renderWidget });

  return {
    widgetInfo,
    renderWidget,
    sendEvent,
    getRootProps: () => tree.props,
    getTexts: () => listProps().flatMap(({ text }) => text?.replace(/\s/g, ' ') ?? []),
    getUrl: () => tree.props.clickActionData.uri,
    getLinkUrls: () =>
      listProps()
        .slice(1)
        .flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
    getBackgroundColor: () => tree.props.backgroundColor,
    publishSnapshot(snapshot) {
      writeSnapshotFile(snapshot);
      return sendEvent('WIDGET_UPDATE');
    },
    setTime(date) {
      setCurrentTime(date);
      return sendEvent('WIDGET_UPDATE');
    },
    async pressKeys(keys) {
      for (const key of keys) {
        const button = listProps().find(({ clickAction }) => clickAction === key);
        await sendEvent('WIDGET_CLICK', button.clickAction);
      }
    },
  };
}
