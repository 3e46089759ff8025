import type { PriceCandidate } from './tagPrice';
import { MAX_UNIT_COUNT } from './tagSettings';

const CENTS_PER_UNIT = 100;
const KILOGRAM_OR_LITRE_PATTERN = /kg|kilo|кг|lit(?:er|r)|\bl\b/i;

/** OCR can read 59⁹⁰ as 5990. A unit price such as 119.80 per kilogram shows that it did. */
export function restoreMergedCents(
  price: PriceCandidate,
  otherPrices: PriceCandidate[]
): PriceCandidate {
  const unitPrice = otherPrices.find(
    ({ role, hasFraction, caption }) =>
      role === 'unit' && hasFraction && KILOGRAM_OR_LITRE_PATTERN.test(caption.text)
  );
  const hasMergedCents =
    unitPrice &&
    !price.hasFraction &&
    price.amount.gte(CENTS_PER_UNIT) &&
    price.amount.gt(unitPrice.amount.times(MAX_UNIT_COUNT));
  return hasMergedCents ? { ...price, amount: price.amount.div(CENTS_PER_UNIT) } : price;
}
