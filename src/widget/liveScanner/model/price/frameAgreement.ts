import { intersection, isSubset } from 'es-toolkit';

import { CENTS_PER_UNIT } from './mayHaveMergedCents';
import type { LivePrice } from './readLivePrice';

/** The stable price clears once it is in none of this many frames. */
const RECENT_FRAME_COUNT = 3;

interface FrameAgreement {
  /** The latest frame first; `null` for a frame without a price. */
  recentPrices: (LivePrice | null)[];
  /** Keeps its identity for as long as frames confirm it. */
  stablePrice: LivePrice | null;
}

export const INITIAL_AGREEMENT: FrameAgreement = { recentPrices: [], stablePrice: null };

/** OCR often merges small raised cents: 5990 after a stable 59.90 is the same price. */
function isMergedReading(price: LivePrice | null, stablePrice: LivePrice | null): boolean {
  if (!price || !stablePrice?.hasSeparator) return false;
  return !price.hasSeparator && price.amount.eq(stablePrice.amount.times(CENTS_PER_UNIT));
}

function selectStablePrice({ recentPrices, stablePrice }: FrameAgreement): LivePrice | null {
  const [latestPrice, previousPrice] = recentPrices;
  if (!latestPrice || !previousPrice?.amount.eq(latestPrice.amount)) {
    const isInView = recentPrices.some((price) => price && stablePrice?.amount.eq(price.amount));
    return isInView ? stablePrice : null;
  }

  // A symbol needs two frames as well, and stays when later frames miss it.
  const currencyCodes = intersection(latestPrice.currencyCodes, previousPrice.currencyCodes);
  const isUnchanged =
    stablePrice?.amount.eq(latestPrice.amount) &&
    isSubset(stablePrice.currencyCodes, currencyCodes);
  return isUnchanged ? stablePrice : { ...latestPrice, currencyCodes };
}

/** Adds the price of one frame. A price becomes stable once two consecutive frames agree on it. */
export function addFramePrice(agreement: FrameAgreement, price: LivePrice | null): FrameAgreement {
  const latestPrice = isMergedReading(price, agreement.stablePrice) ? agreement.stablePrice : price;
  const recentPrices = [latestPrice, ...agreement.recentPrices].slice(0, RECENT_FRAME_COUNT);
  return { recentPrices, stablePrice: selectStablePrice({ ...agreement, recentPrices }) };
}
