import i18next from 'i18next';

import { applyWidgetKey, INITIAL_WIDGET_STATE } from '@core/widget/applyWidgetKey';
import { layOutWidget } from '@core/widget/layout/layOutWidget';
import { WIDGET_RADIUS } from '@core/widget/layout/widgetLayout';
import { WIDGET_SIZES } from '@core/widget/widgetCatalog';
import { FLAG_IMAGES } from '~/entity/currency';
import { renderLayout } from '~/platform/homeWidget/android/renderLayout';
import { RESOURCES } from '~/shared/i18n/resources';

import { convertAndroidTree } from './convertAndroidTree';
import { convertIosTree } from './convertIosTree';
import { createElementHtml } from './createElementHtml';
import { buildAndroidTree } from '../buildAndroidTree';
import { createTestRule, createTestSnapshot, NOW } from '../createTestSnapshot';
import { placeIosWidget } from '../placeIosWidget';

async function drawIosWidget(snapshot, { kind, size, scheme, keys }) {
  const widget = placeIosWidget(kind, { size, colorScheme: scheme, flagUris: FLAG_IMAGES });
  await widget.publishSnapshot(snapshot);
  widget.pressKeys(keys);
  return convertIosTree(widget.render());
}

function drawAndroidWidget(snapshot, { scheme, keys, ...widget }) {
  const state = keys.reduce(applyWidgetKey, INITIAL_WIDGET_STATE);
  const layout = layOutWidget(snapshot, { ...widget, ...state, pairIndex: 0 }, NOW);
  return convertAndroidTree(buildAndroidTree(renderLayout(layout)[scheme]));
}

/** Returns the HTML of each of `widgets` after `keys` were pressed. */
export async function drawWidgets(
  platform,
  widgets,
  { locale = 'en-US', feesByPairCode = {}, keys = ['2', '5'], ...snapshotOptions } = {}
) {
  await i18next.init({ resources: RESOURCES, lng: locale, interpolation: { escapeValue: false } });
  const rules = Object.entries(feesByPairCode).map(([pairCode, fees]) =>
    createTestRule(pairCode, fees)
  );
  const snapshot = createTestSnapshot({ ...snapshotOptions, locale, rules });
  const drawWidget = platform === 'ios' ? drawIosWidget : drawAndroidWidget;

  return Promise.all(
    widgets.map(async (options) => {
      const widget = { ...WIDGET_SIZES[options.size], keys, ...options };
      const borderRadius = widget.iosFamily.startsWith('system') ? WIDGET_RADIUS : 0;
      const frame = { width: widget.width, height: widget.height, borderRadius };
      return createElementHtml('widget stack', frame, await drawWidget(snapshot, widget));
    })
  );
}
