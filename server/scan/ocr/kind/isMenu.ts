import type { TextBlock } from '@core/price/textBlock';

import { hasComparablePrices } from './hasComparablePrices';
import {
  MAX_TAG_PEER_COUNT,
  MAX_TAG_PRICE_COUNT,
  MIN_PEER_HEIGHT_RATIO,
  MIN_PROMINENT_HEIGHT_RATIO,
} from './kindSettings';
import { MIN_LINE_ELONGATION } from '../engine/engineSettings';

/** A menu has several prices of one size, or vertical writing, whereas one price dominates a tag. */
export function isMenu(blocks: TextBlock[], priceHeights: number[]): boolean {
  const columns = blocks.filter(({ box }) => box.height >= MIN_LINE_ELONGATION * box.width);
  const maxHeight = Math.max(...priceHeights);
  const peers = priceHeights.filter((height) => height >= MIN_PEER_HEIGHT_RATIO * maxHeight);
  return (
    columns.length > blocks.length / 2 ||
    priceHeights.length > MAX_TAG_PRICE_COUNT ||
    peers.length > MAX_TAG_PEER_COUNT ||
    (peers.length > 1 && maxHeight < MIN_PROMINENT_HEIGHT_RATIO && hasComparablePrices(blocks))
  );
}
