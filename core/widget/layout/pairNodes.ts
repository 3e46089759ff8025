import { createBoldText } from './commonNodes';
import type { StackNode, TextNode, WidgetColor, WidgetNode } from './widgetNode';
import { getCurrency } from '../../currency/catalog';
import { formatPairTitle, type CurrencyPair } from '../../currency/currencyPair';
import type { WidgetChange, WidgetPair } from '../widgetSnapshot';

const FLAG_SIZE = 22;
const FLAG_OVERLAP = 7;

const CHANGE_COLORS: Record<WidgetChange['direction'], { text: WidgetColor; badge: WidgetColor }> =
  {
    up: { text: 'primary', badge: 'primary-subtle' },
    down: { text: 'danger', badge: 'danger-subtle' },
    flat: { text: 'foreground-secondary', badge: 'surface-subtle' },
  };

function createFlag(currencyCode: string): WidgetNode {
  if (getCurrency(currencyCode).flagRegion) return { type: 'flag', currencyCode, size: FLAG_SIZE };
  return {
    type: 'column',
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    align: 'center',
    background: 'primary-subtle',
    radius: FLAG_SIZE / 2,
    children: [{ type: 'icon', name: 'globe', size: 14 }],
  };
}

/** The two flags and the codes. */
export function createPairHeading(pair: CurrencyPair): StackNode {
  const flags = [createFlag(pair.from), createFlag(pair.to)];
  return {
    type: 'row',
    gap: 6,
    children: [
      { type: 'row', gap: -FLAG_OVERLAP, children: flags },
      createBoldText(formatPairTitle(pair), 13),
    ],
  };
}

export function createChangeText({ text, direction }: WidgetChange): TextNode {
  return createBoldText(text, 12, CHANGE_COLORS[direction].text);
}

/** The rate above its daily change. */
export function createRateSummary({ rateText, change }: WidgetPair, rateSize: number): StackNode {
  const rate = createBoldText(rateText, rateSize);
  if (!change) return { type: 'column', children: [rate] };

  const badge: StackNode = {
    type: 'row',
    height: 20,
    paddingX: 8,
    radius: 10,
    background: CHANGE_COLORS[change.direction].badge,
    children: [createChangeText(change)],
  };
  return { type: 'column', gap: 2, children: [rate, badge] };
}
