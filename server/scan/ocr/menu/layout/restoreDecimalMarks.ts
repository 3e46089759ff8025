import { getRatioToMedian } from './getRatioToMedian';
import { MAX_RESTORED_PRICE_RATIO, MIN_DECIMAL_SHARE } from './layoutSettings';
import { getHorizontalGap } from '../boxGeometry';
import type { MenuPrice } from '../MenuEntry';

const CENTS_PER_UNIT = 100;

function restoreDecimalMark(price: MenuPrice, prices: MenuPrice[]): MenuPrice {
  if (price.hasFraction || price.amount.lt(CENTS_PER_UNIT)) return price;
  const column = prices.filter((other) => getHorizontalGap(price, other) < 0);
  const decimalPrices = column.filter((other) => other.hasFraction);
  if (decimalPrices.length < MIN_DECIMAL_SHARE * column.length) return price;

  const restoredPrice = { ...price, amount: price.amount.div(CENTS_PER_UNIT), hasFraction: true };
  const isPlausible = getRatioToMedian(restoredPrice, decimalPrices) <= MAX_RESTORED_PRICE_RATIO;
  return isPlausible ? restoredPrice : price;
}

/** The recognizer drops faint decimal marks. Reads 750 as 7.50 in a column of 6.00 and 8.50. */
export function restoreDecimalMarks(prices: MenuPrice[]): MenuPrice[] {
  return prices.map((price) => restoreDecimalMark(price, prices));
}
