import { SECONDARY_ROLES, type PriceRole } from './roleKeywords';
import type { PriceCandidate } from './tagPrice';
import {
  BARE_INTEGER_WEIGHT,
  MAX_TAG_DISTANCE,
  MAX_BARE_INTEGER_RATIO,
  MAX_OTHER_PRICE_RATIO,
  MAX_UNCONDITIONAL_PRICE_RATIO,
  SECONDARY_ROLE_WEIGHT,
} from './tagSettings';
import { getBoxDistance } from '../boxes';

/** Beside a member price, a "regular" price is what other shoppers pay. */
const CONDITIONAL_PRICE_SUBSTITUTES: PriceRole[] = ['unconditional', 'current', 'former'];

function getProminence({ box, role = 'current', isBareInteger }: PriceCandidate): number {
  const roleWeight = SECONDARY_ROLES.includes(role) ? SECONDARY_ROLE_WEIGHT : 1;
  return box.height * roleWeight * (isBareInteger ? BARE_INTEGER_WEIGHT : 1);
}

/** The largest print may advertise a price that not every shopper gets. */
function findPayablePrice(headline: PriceCandidate, prices: PriceCandidate[]): PriceCandidate {
  const maxAmount = headline.amount.times(MAX_UNCONDITIONAL_PRICE_RATIO);
  const higherPrices = prices.filter(
    ({ amount }) => amount.gt(headline.amount) && amount.lte(maxAmount)
  );
  const roles = headline.role === 'conditional' ? CONDITIONAL_PRICE_SUBSTITUTES : ['unconditional'];
  const [substitute] = roles.flatMap((substituteRole) =>
    higherPrices.filter(({ role = 'current' }) => role === substituteRole)
  );
  return substitute ?? headline;
}

/** Beside a price with cents, a bare number without them is a quantity or is in minor units. */
function lacksCents(price: PriceCandidate, headline: PriceCandidate): boolean {
  const headlineHasCents = headline.hasFraction && !headline.isBareTenths;
  return headlineHasCents && (price.isBareInteger || price.isBareTenths);
}

/** Another price of the same tag is near, and has a caption or the notation of `headline`. */
function isRelatedPrice(price: PriceCandidate, headline: PriceCandidate): boolean {
  const ratio = price.amount.toNumber() / headline.amount.toNumber();
  const maxRatio = price.isBareInteger ? MAX_BARE_INTEGER_RATIO : MAX_OTHER_PRICE_RATIO;
  const sharesSymbol = price.currencyCodes.some((code) => headline.currencyCodes.includes(code));
  const sharesFormat = !price.isBareInteger && (price.hasFraction || !headline.hasFraction);
  return (
    (price.role !== undefined || sharesSymbol || sharesFormat) &&
    !lacksCents(price, headline) &&
    ratio !== 1 &&
    Math.max(ratio, 1 / ratio) <= maxRatio &&
    getBoxDistance(price.box, headline.box) <= MAX_TAG_DISTANCE * headline.box.height
  );
}

/** Returns the prices of the most prominent tag: the payable one, then the others by prominence. */
export function rankPrices(candidates: PriceCandidate[]): PriceCandidate[] {
  const [headline, ...others] = [...candidates].sort(
    (first, second) => getProminence(second) - getProminence(first)
  );
  if (!headline) return [];

  const prices = [headline, ...others.filter((price) => isRelatedPrice(price, headline))];
  const payablePrice = findPayablePrice(headline, prices);
  return [payablePrice, ...prices.filter((price) => price !== payablePrice)];
}
