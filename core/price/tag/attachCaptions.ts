import { findMinimum } from './findMinimum';
import type { PriceCandidate, TagPhrase } from './tagPrice';
import { MAX_CAPTION_DISTANCE, TRAILING_CAPTION_PENALTY } from './tagSettings';
import { getBottom, getBoxDistance, getCenterY, isOnLine } from '../boxes';

function getCaptionCost({ box, role }: TagPhrase, price: PriceCandidate): number {
  const distance = getBoxDistance(box, price.box);
  if (distance > MAX_CAPTION_DISTANCE * price.box.height) return Infinity;
  if (isOnLine(box, price.box)) return distance;
  const isTrailing = role !== 'unit' && getCenterY(box) > getBottom(price.box);
  // A line break separates like one more line of distance.
  return (distance + box.height) * (isTrailing ? TRAILING_CAPTION_PENALTY : 1);
}

/** Gives the role of each phrase that has one to the nearest of `prices`. */
export function attachCaptions(prices: PriceCandidate[], phrases: TagPhrase[]): PriceCandidate[] {
  const captions = phrases
    .filter(({ role }) => role && role !== 'current')
    .map((phrase) => ({
      ...phrase,
      price: findMinimum(prices, (price) => getCaptionCost(phrase, price)),
    }));
  return prices.map((price) => {
    if (price.role && price.role !== 'current') return price;
    const ownCaptions = captions.filter((caption) => caption.price === price);
    const caption = findMinimum(ownCaptions, (phrase) => getCaptionCost(phrase, price));
    return caption ? { ...price, caption, role: caption.role } : price;
  });
}
