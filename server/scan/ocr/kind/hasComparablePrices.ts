import { findPrices } from '@core/price/findPrices';
import { findPriceRole } from '@core/price/tag/findPriceRole';
import type { TextBlock } from '@core/price/textBlock';

import { MAX_DISH_PRICE_RATIO } from './kindSettings';

/** Dishes have prices of one role and magnitude, whereas each price of a tag has its own role. */
export function hasComparablePrices(blocks: TextBlock[]): boolean {
  const prices = blocks.flatMap(({ text }) =>
    findPrices(text).map(({ amount }) => ({ amount, role: findPriceRole(text) ?? 'current' }))
  );
  return prices.some((price) =>
    prices.some(
      (other) =>
        other !== price &&
        other.role === price.role &&
        other.amount.gte(price.amount) &&
        other.amount.lte(price.amount.times(MAX_DISH_PRICE_RATIO))
    )
  );
}
