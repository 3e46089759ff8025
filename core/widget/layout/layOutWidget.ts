import { layOutCheatSheet } from './layOutCheatSheet';
import { layOutQuickConvert } from './layOutQuickConvert';
import { layOutRate } from './layOutRate';
import { layOutRateChart } from './layOutRateChart';
import { layOutWatchlist } from './layOutWatchlist';
import { layOutInvitation, layOutLock } from './messageLayouts';
import type { LayoutContext, WidgetFrame, WidgetLayout } from './widgetLayout';
import type { WidgetState } from '../applyWidgetKey';
import { WIDGETS, type WidgetKind } from '../widgetCatalog';
import { getUpdateTexts, isProAt } from '../widgetSchedule';
import type { WidgetSnapshot } from '../widgetSnapshot';

const LAYOUTS: Record<WidgetKind, (context: LayoutContext) => WidgetLayout> = {
  rate: layOutRate,
  rateChart: layOutRateChart,
  watchlist: layOutWatchlist,
  quickConvert: layOutQuickConvert,
  cheatSheet: layOutCheatSheet,
};

export interface WidgetInstance extends WidgetFrame, WidgetState {
  kind: WidgetKind;
  /** An index outside the snapshot's pairs selects the first pair. */
  pairIndex: number;
}

/** Returns what `widget` shows at `now`. */
export function layOutWidget(
  snapshot: WidgetSnapshot,
  widget: WidgetInstance,
  now: Date
): WidgetLayout {
  const { kind, size, pairIndex, pageIndex } = widget;
  const { pairs, update, texts } = snapshot;
  const { isFree, pageCount } = WIDGETS[kind];

  if (!isFree && !isProAt(snapshot, now)) return layOutLock(texts, kind, size);

  const pair = pairs[pairIndex] ?? pairs[0];
  if (!pair || !update) return layOutInvitation(texts, size);

  return LAYOUTS[kind]({
    ...widget,
    ...getUpdateTexts(update, now),
    snapshot,
    pair,
    pageIndex: pageIndex % pageCount,
  });
}
