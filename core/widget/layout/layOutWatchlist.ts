import { clamp } from 'es-toolkit';

import { createBoldText, createCaption, createFlexibleCell, createRoot } from './commonNodes';
import { describeNodes } from './describeNodes';
import { createChangeText, createPairHeading } from './pairNodes';
import type { LayoutContext, WidgetLayout } from './widgetLayout';
import type { StackNode, WidgetNode } from './widgetNode';
import { MAX_WIDGET_PAIR_COUNT } from '../widgetCatalog';
import type { WidgetPair } from '../widgetSnapshot';
import { APP_URL, getChartUrl } from '../widgetUrls';

const ROW_COUNTS = { medium: { min: 3, max: 4 }, large: { min: 6, max: MAX_WIDGET_PAIR_COUNT } };

/** Pads a short list, so that its rows do not spread far apart. */
const EMPTY_ROW: StackNode = { type: 'row', width: 'fill', height: 'fill', children: [] };

function createRow(pair: WidgetPair): StackNode {
  const change = pair.change ? createChangeText(pair.change) : createCaption('–', 12);
  const children: WidgetNode[] = [
    createPairHeading(pair),
    createFlexibleCell(createBoldText(pair.rateText, 16), 'end'),
    { type: 'column', width: 60, align: 'end', children: [change] },
  ];
  const action = { url: getChartUrl(pair), label: describeNodes(children) };
  return { ...EMPTY_ROW, gap: 4, action, children };
}

export function layOutWatchlist({ snapshot, size, updateText }: LayoutContext): WidgetLayout {
  const { min, max } = size === 'large' ? ROW_COUNTS.large : ROW_COUNTS.medium;
  const rowCount = clamp(snapshot.pairs.length, min, max);
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const pair = snapshot.pairs[index];
    return pair ? createRow(pair) : EMPTY_ROW;
  });
  return {
    url: APP_URL,
    root: createRoot({
      type: 'column',
      paddingY: 11,
      gap: 2,
      children: [...rows, createCaption(updateText)],
    }),
  };
}
