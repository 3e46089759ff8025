import { range } from 'es-toolkit';

import { formatPairCode } from '@core/currency/currencyPair';
import { INITIAL_WIDGET_STATE, WIDGET_INPUT_PATTERN } from '@core/widget/applyWidgetKey';
import { layOutWidget } from '@core/widget/layout/layOutWidget';
import { WIDGET_SIZES, WIDGETS, type WidgetKind } from '@core/widget/widgetCatalog';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import type { IosWidgetContent, PairLayouts } from './iosWidgetProps';
import { WIDGET_PALETTES } from './widgetPalettes';

const SYMBOL_NAMES = {
  globe: 'globe',
  lock: 'lock.fill',
  scan: 'viewfinder',
  swap: 'arrow.up.arrow.down',
} as const;

/** Lays `kind` out for every pair, size and page, since the app cannot see which ones are placed. */
export function buildIosContent(
  kind: WidgetKind,
  snapshot: WidgetSnapshot,
  flagUris: Record<string, string>,
  date: Date
): IosWidgetContent {
  const { sizes, pageCount, hasPairSetting } = WIDGETS[kind];

  function layOutPair(pairIndex: number): PairLayouts {
    const entries = sizes.map((size) => {
      const { iosFamily, width, height } = WIDGET_SIZES[size];
      const widget = { ...INITIAL_WIDGET_STATE, kind, pairIndex, size, width, height };
      const pages = range(pageCount).map((pageIndex) =>
        layOutWidget(snapshot, { ...widget, pageIndex }, date)
      );
      return [iosFamily, JSON.stringify(pages)];
    });
    const pair = snapshot.pairs[pairIndex];
    return {
      pairCode: pair ? formatPairCode(pair) : '',
      pagesByFamily: Object.fromEntries(entries),
    };
  }

  const pairCount = hasPairSetting ? Math.max(1, snapshot.pairs.length) : 1;
  return {
    pairs: range(pairCount).map(layOutPair),
    palettes: WIDGET_PALETTES,
    symbolNames: SYMBOL_NAMES,
    flagUris,
    numberFormat: snapshot.numberFormat,
    youPayText: snapshot.texts.youPay,
    inputPattern: WIDGET_INPUT_PATTERN.source,
  };
}
