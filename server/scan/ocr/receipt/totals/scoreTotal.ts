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
  const billAmounts = others
    .filter((line) => !line.price.isBare && !isForeign(line, currencyCode))
    .filter(
      ({ index, role }) =>
        SUM_ROLES.includes(role) || (role === 'unlabelled' && index < (matches[0]?.index ?? 0))
    )
    .map(({ price }) => price.amount);
  const isSum = matches.some((line) => isSumOfPrecedingLines(line, lines));
  const isCash = isPaidInCash(amount, lines);
  const isConfirmed = isCash || (isSum && hasRole(TOTAL_ROLES));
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
    largestSoFar: matches.some((line) => isLargestSoFar(line, lines)),
    // Such a "total" is that of the taxes, the discounts or the quantities.
    fractionOfBill: !isConfirmed && amount <= MAX_TAX_SHARE * Math.max(...billAmounts),
    multipleOfBill:
      !isConfirmed &&
      matches.length === 1 &&
      billAmounts.length > 1 &&
      amount > MAX_TOTAL_RATIO * sumBy(billAmounts, Math.abs),
  });
}

function isForeign({ price: { currencyCodes } }: PricedLine, currencyCode?: string): boolean {
  return (
    currencyCode !== undefined && currencyCodes.length > 0 && !currencyCodes.includes(currencyCode)
  );
}
