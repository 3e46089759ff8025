import { partition, sumBy } from 'es-toolkit';

import { weighEvidence } from '../../weighEvidence';
import { SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MAX_TAX_SHARE, MAX_TOTAL_RATIO, TOTAL_EVIDENCE_WEIGHTS } from '../receiptSettings';
import { isLargestSoFar } from './isLargestSoFar';
import { isPaidInCash } from './isPaidInCash';
import { isSumOfPrecedingLines } from './isSumOfPrecedingLines';

/** Weighs the evidence that `amount` is the total of the receipt that `lines` make up. */
export function scoreTotal(amount: number, lines: PricedLine[], currencyCode?: string): number {
  const [matches, others] = partition(lines, ({ price }) => Math.abs(price.amount) === amount);
  const hasRole = (roles: LineRole[]): boolean => matches.some(({ role }) => roles.includes(role));
  const billLines = others.filter((line) => !line.price.isBare && !isForeign(line, currencyCode));
  const sumLines = billLines.filter(({ role }) => SUM_ROLES.includes(role));
  const itemLines = billLines.filter(
    ({ index, role }) => role === 'unlabelled' && index < (matches[0]?.index ?? 0)
  );
  const isSum = matches.some((line) => isSumOfPrecedingLines(line, lines));
  const isLargest = matches.some((line) => isLargestSoFar(line, lines));
  const isCash = isPaidInCash(amount, lines);
  const isConfirmed = isCash || (hasRole(TOTAL_ROLES) && (isSum || matches.length > 1));
  return weighEvidence(TOTAL_EVIDENCE_WEIGHTS, {
    dueKeyword: hasRole(['due']),
    totalKeyword: hasRole(TOTAL_ROLES),
    sumKeyword: hasRole(SUM_ROLES),
    cardPayment: hasRole(['card']),
    cashPayment: isCash,
    sumOfPrecedingLines: isSum,
    repetition: matches.length > 1,
    secondRepetition: matches.length > 2,
    foreignCurrency: matches.some((line) => isForeign(line, currencyCode)),
    bareNumber: matches.every(({ price }) => price.isBare),
    largestSoFar: isLargest,
    fractionOfSum: !isCash && !(isConfirmed && isLargest) && isFarBelow(amount, sumLines),
    fractionOfItem: !isConfirmed && isFarBelow(amount, itemLines),
    multipleOfBill:
      !isConfirmed && matches.length === 1 && isFarAbove(amount, [...sumLines, ...itemLines]),
  });
}

/** Such a "total" is that of the taxes, the discounts or the quantities. */
function isFarBelow(amount: number, lines: PricedLine[]): boolean {
  return lines.some(({ price }) => amount <= MAX_TAX_SHARE * price.amount);
}

function isFarAbove(amount: number, lines: PricedLine[]): boolean {
  return (
    lines.length > 1 &&
    amount > MAX_TOTAL_RATIO * sumBy(lines, ({ price }) => Math.abs(price.amount))
  );
}

function isForeign({ price: { currencyCodes } }: PricedLine, currencyCode?: string): boolean {
  return (
    currencyCode !== undefined && currencyCodes.length > 0 && !currencyCodes.includes(currencyCode)
  );
}
