import {
  createBoldText,
  createCaption,
  createFlexibleCell,
  createRoot,
  createTile,
} from './commonNodes';
import { createPairHeading, createRateSummary } from './pairNodes';
import { WIDGET_MARGIN, type LayoutContext, type WidgetLayout } from './widgetLayout';
import { SPACER, type StackNode, type WidgetNode } from './widgetNode';
import { getChartUrl } from '../widgetUrls';

const GAP = 8;
/** The line stays within this band, so that its stroke is not clipped and its area always shows. */
const LINE_BAND = { bottom: 0.15, height: 0.82 };
/** The height that the margins and the other content take from the chart. */
const RESERVED_HEIGHTS = { medium: 52, large: 228 };

function createChart({ pair, snapshot }: LayoutContext, width: number, height: number): StackNode {
  const line = pair.trend?.line.map((level) => LINE_BAND.bottom + level * LINE_BAND.height);
  const content: WidgetNode = line
    ? { type: 'chart', line, width, height }
    : { ...createCaption(snapshot.texts.noChart, 12), isMultiline: true };
  return { type: 'column', width: 'fill', height: 'fill', align: 'center', children: [content] };
}

function createMediumContent(context: LayoutContext): WidgetNode[] {
  const { pair, width, height } = context;
  const summaryWidth = 126;
  const chartWidth = width - 2 * WIDGET_MARGIN - summaryWidth - GAP;
  const summary: StackNode = {
    type: 'column',
    width: summaryWidth,
    height: 'fill',
    children: [createPairHeading(pair), SPACER, createRateSummary(pair, 32), SPACER],
  };
  const chart = createChart(context, chartWidth, height - RESERVED_HEIGHTS.medium);
  return [{ type: 'row', width: 'fill', height: 'fill', gap: GAP, children: [summary, chart] }];
}

function createLargeContent(context: LayoutContext): WidgetNode[] {
  const { pair, snapshot, width, height } = context;
  const tiles = [
    createTile(
      createCaption(snapshot.texts.min, 12),
      createBoldText(pair.trend?.minText ?? '–', 18)
    ),
    createTile(
      createCaption(snapshot.texts.max, 12),
      createBoldText(pair.trend?.maxText ?? '–', 18)
    ),
  ];
  return [
    createPairHeading(pair),
    createRateSummary(pair, 40),
    createChart(context, width - 2 * WIDGET_MARGIN, height - RESERVED_HEIGHTS.large),
    { type: 'row', width: 'fill', height: 54, gap: GAP, children: tiles },
  ];
}

export function layOutRateChart(context: LayoutContext): WidgetLayout {
  const { pair, snapshot, size, updateText } = context;
  const content = size === 'large' ? createLargeContent(context) : createMediumContent(context);
  const footer: StackNode = {
    type: 'row',
    width: 'fill',
    children: [
      createFlexibleCell(createCaption(updateText)),
      createCaption(snapshot.texts.chartPeriod),
    ],
  };
  return {
    url: getChartUrl(pair),
    root: createRoot({ type: 'column', gap: GAP, children: [...content, footer] }),
  };
}
