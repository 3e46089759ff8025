import { partition, sumBy } from 'es-toolkit';

import { weighEvidence } from '../../weighEvidence';
import { isSameAmount } from '../arithmetic';
import { AFTER_SUBTOTAL_ROLES, SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MAX_TAX_SHARE, MAX_TOTAL_RATIO, TOTAL_EVIDENCE_WEIGHTS } from '../receiptSettings';
import { isExceededLater } from './isExceededLater';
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
  const foreignMatches = matches.filter((line) => isForeign(line, currencyCode));
  const isBare = matches.every(({ price }) => price.isBare);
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
    foreignCurrency: foreignMatches.length >= matches.length / 2,
    tenderedCash: !isCash && matches.some((line) => isTenderedCash(line, lines)),
    intermediateSum: !isCash && isIntermediateSum(amount, lines),
    bareNumber: isBare,
    countBelowItem: isBare && !isConfirmed && itemLines.some(({ price }) => price.amount > amount),
    largestSoFar: isLargest,
    exceededWithoutKeyword:
      !isCash &&
      !hasRole([...SUM_ROLES, 'card']) &&
      matches.every((line) => isExceededLater(line, billLines)),
    fractionOfSum: !isCash && !(isConfirmed && isLargest) && isFarBelow(amount, sumLines),
    fractionOfItem: !isConfirmed && isFarBelow(amount, itemLines),
    multipleOfBill:
      !isConfirmed && matches.length === 1 && isFarAbove(amount, [...sumLines, ...itemLines]),
  });
}

/** The cash less its change is another amount of the receipt, even if a "total" repeats the cash. */
function isTenderedCash({ role, price }: PricedLine, lines: PricedLine[]): boolean {
  const change = Math.abs(lines.find((line) => line.role === 'change')?.price.amount ?? 0);
  return (
    role === 'cash' &&
    change > 0 &&
    lines.some(
      (line) => line.role !== 'change' && isSameAmount(line.price.amount + change, price.amount)
    )
  );
}

/** A subtotal that a tax, a tip or an adjustment follows is not the amount paid. */
function isIntermediateSum(amount: number, lines: PricedLine[]): boolean {
  const [lastMatch, nextLine] = lines
    .slice(lines.findLastIndex(({ price }) => price.amount === amount))
    .filter(({ price }) => price.amount !== 0);
  return (
    lastMatch?.role === 'subtotal' && AFTER_SUBTOTAL_ROLES.some((role) => role === nextLine?.role)
  );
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
