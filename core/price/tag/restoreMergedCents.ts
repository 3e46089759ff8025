import type { PriceCandidate } from './tagPrice';
import { MAX_UNIT_COUNT } from './tagSettings';

const CENTS_PER_UNIT = 100;

/** OCR can read 31⁹⁰ as 3190. A unit price such as 127.60 per kilogram shows that it did. */
export function restoreMergedCents(
  price: PriceCandidate,
  otherPrices: PriceCandidate[]
): PriceCandidate {
  const unitPrice = otherPrices.find(({ role, hasFraction }) => role === 'unit' && hasFraction);
  const hasMergedCents =
    unitPrice &&
    !price.hasFraction &&
    price.amount.gte(CENTS_PER_UNIT) &&
    price.amount.gt(unitPrice.amount.times(MAX_UNIT_COUNT));
  return hasMergedCents ? { ...price, amount: price.amount.div(CENTS_PER_UNIT) } : price;
}
