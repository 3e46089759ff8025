import { createBoldText, createCaption, createRoot } from './commonNodes';
import { createChangeText, createPairHeading, createRateSummary } from './pairNodes';
import type { LayoutContext, WidgetLayout } from './widgetLayout';
import { SPACER, type StackNode } from './widgetNode';
import { formatPairTitle } from '../../currency/currencyPair';
import { getConvertUrl } from '../widgetUrls';

function createSmallRoot({ pair, updateText }: LayoutContext): StackNode {
  return createRoot({
    type: 'column',
    children: [
      createPairHeading(pair),
      SPACER,
      createRateSummary(pair, 32),
      SPACER,
      createCaption(updateText),
    ],
  });
}

function createCircularRoot({ pair, shortUpdateText, width }: LayoutContext): StackNode {
  return createRoot({
    type: 'column',
    align: 'center',
    paddingX: 7,
    paddingY: 0,
    background: 'surface-subtle',
    radius: width / 2,
    children: [
      createBoldText(`${pair.from}/${pair.to}`, 10),
      createBoldText(pair.rateText, 16),
      createCaption(shortUpdateText, 10),
    ],
  });
}

function createRectangularRoot({ pair, updateText }: LayoutContext): StackNode {
  const title = createBoldText(formatPairTitle(pair), 13);
  return createRoot({
    type: 'column',
    paddingX: 4,
    paddingY: 0,
    children: [
      {
        type: 'row',
        gap: 8,
        children: pair.change ? [title, createChangeText(pair.change)] : [title],
      },
      createBoldText(pair.rateText, 26),
      createCaption(updateText),
    ],
  });
}

function createInlineRoot({ pair, shortUpdateText }: LayoutContext): StackNode {
  const text = `${pair.from}/${pair.to} ${pair.rateText} · ${shortUpdateText}`;
  return { type: 'row', children: [createBoldText(text, 15)] };
}

export function layOutRate(context: LayoutContext): WidgetLayout {
  const url = getConvertUrl(context.pair);
  switch (context.size) {
    case 'circular':
      return { url, root: createCircularRoot(context) };
    case 'rectangular':
      return { url, root: createRectangularRoot(context) };
    case 'inline':
      return { url, root: createInlineRoot(context) };
    default:
      return { url, root: createSmallRoot(context) };
  }
}
