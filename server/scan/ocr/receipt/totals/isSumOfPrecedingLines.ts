import { getRight } from '@core/price/boxes';

import { getSignedAmount, isSameAmount } from '../arithmetic';
import { isInColumn } from '../isInColumn';
import { SUM_ROLES } from '../lineRoles';
import type { PricedLine } from '../ReceiptLine';

/** Returns whether two or more lines that end just above `line` add up to its amount. */
export function isSumOfPrecedingLines(line: PricedLine, lines: PricedLine[]): boolean {
  const addends = lines
    .filter(({ index, price }) => index < line.index && price.amount !== 0)
    .filter(({ price }) => !(price.isBare && line.price.hasFraction));
  const withoutSums = addends.filter(({ role }) => !SUM_ROLES.includes(role));
  const withoutTaxes = withoutSums.filter(({ role }) => role !== 'tax');
  const withoutUnitPrices = withoutSums.filter((addend) =>
    isInColumn(addend, getRight(line.price.box))
  );
  return [addends, withoutSums, withoutTaxes, withoutUnitPrices].some((run) => {
    let sum = 0;
    return run.toReversed().some((addend, index) => {
      sum += getSignedAmount(addend);
      return index > 0 && isSameAmount(sum, line.price.amount);
    });
  });
}
