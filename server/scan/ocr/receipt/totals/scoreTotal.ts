import { weighEvidence } from '../../weighEvidence';
import { getSignedAmount, isSameAmount } from '../arithmetic';
import { SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MAX_TAX_SHARE, TOTAL_EVIDENCE_WEIGHTS } from '../receiptSettings';

/** Weighs the evidence that `amount` is the total of the receipt that `lines` make up. */
export function scoreTotal(amount: number, lines: PricedLine[], currencyCode?: string): number {
  const matches = lines.filter(({ price }) => isSameAmount(Math.abs(price.amount), amount));
  const hasRole = (roles: LineRole[]): boolean => matches.some(({ role }) => roles.includes(role));
  return weighEvidence(TOTAL_EVIDENCE_WEIGHTS, {
    dueKeyword: hasRole(['due']),
    totalKeyword: hasRole(TOTAL_ROLES),
    sumKeyword: hasRole(SUM_ROLES),
    cardPayment: hasRole(['card']),
    cashPayment: isPaidInCash(amount, lines),
    sumOfPrecedingLines: matches.some((line) => isSumOfPrecedingLines(line, lines)),
    repetition: matches.length > 1,
    secondRepetition: matches.length > 2,
    foreignCurrency: matches.some((line) => isForeign(line, currencyCode)),
    bareNumber: matches.every(({ price }) => price.isBare),
    fractionOfBill: isFractionOfBill(amount, lines),
  });
}

/** Returns whether two or more lines that end just above `line` add up to its amount. */
export function isSumOfPrecedingLines(line: PricedLine, lines: PricedLine[]): boolean {
  const addends = lines.filter(({ index, price }) => index < line.index && price.amount !== 0);
  const itemLines = addends.filter(({ role }) => role !== 'tax' && !SUM_ROLES.includes(role));
  return [addends, itemLines].some((run) => {
    let sum = 0;
    return run.toReversed().some((addend, index) => {
      sum += getSignedAmount(addend);
      return index > 0 && isSameAmount(sum, line.price.amount);
    });
  });
}

/** The cash less the change is `amount`. Without legible labels, both must follow it directly. */
export function isPaidInCash(amount: number, lines: PricedLine[]): boolean {
  return lines.some((cash, index) => {
    const next = lines[index + 1];
    const followsAmount = lines[index - 1]?.price.amount === amount;
    const isUnlabelledPair = cash.role === 'unlabelled' && next?.role === 'unlabelled';
    const isPair =
      cash.role === 'cash' || next?.role === 'change' || (isUnlabelledPair && followsAmount);
    if (isPair && isSameAmount(cash.price.amount - Math.abs(next?.price.amount ?? 0), amount))
      return true;
    return cash.role === 'cash' && followsAmount && isSameAmount(cash.price.amount, amount);
  });
}

function isForeign({ price: { currencyCodes } }: PricedLine, currencyCode?: string): boolean {
  return (
    currencyCode !== undefined && currencyCodes.length > 0 && !currencyCodes.includes(currencyCode)
  );
}

/** A small "total" beside a much larger sum is that of the taxes, the discounts or the quantities. */
function isFractionOfBill(amount: number, lines: PricedLine[]): boolean {
  return lines.some(
    ({ role, price }) =>
      SUM_ROLES.includes(role) && !price.isBare && amount <= MAX_TAX_SHARE * price.amount
  );
}
