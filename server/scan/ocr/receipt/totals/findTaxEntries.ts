import { isSameAmount } from '../arithmetic';
import { NON_TAX_ROLES, SUM_ROLES } from '../lineRoles';
import type { LinePrice, PricedLine, ReceiptLine } from '../ReceiptLine';
import { MAX_TAX_RATE, MAX_TAX_SHARE, MAX_TAX_TABLE_ROW_COUNT } from '../receiptSettings';
import { isTaxAtRate } from './isTaxAtRate';

export interface TaxEntry {
  line: ReceiptLine;
  amount: number;
}

const PERCENTAGE_PATTERN = /\d{1,2}(?:[.,]\d{1,3})?(?= ?%)/g;

/** Returns the tax of each line that is labelled as one, and of each row of a tax table. */
export function findTaxEntries(lines: ReceiptLine[], { price: total }: PricedLine): TaxEntry[] {
  const isInTaxTable = ({ text, index }: ReceiptLine): boolean =>
    text.includes('%') ||
    lines
      .slice(Math.max(0, index - MAX_TAX_TABLE_ROW_COUNT), index + 1)
      .some(({ keywordKinds }) => keywordKinds.has('tax') && !keywordKinds.has('document'));
  // The header has tax registration numbers.
  const bodyIndex = lines.findIndex(
    ({ price, role }) => price && (!price.isBare || SUM_ROLES.includes(role))
  );

  return lines.slice(bodyIndex).flatMap((line) => {
    const computedTax = isInTaxTable(line) ? findComputedTax(line, total.amount) : undefined;
    const amount = computedTax ?? findLabelledTax(line, total);
    const isPlausible =
      amount !== undefined && amount >= 0 && amount <= MAX_TAX_SHARE * total.amount;
    return isPlausible ? [{ line, amount }] : [];
  });
}

/** Finds the amount that is the gross less the net, or the printed rate of those or of `total`. */
function findComputedTax({ text, amounts, role }: ReceiptLine, total: number): number | undefined {
  if (NON_TAX_ROLES.includes(role)) return undefined;
  const percentages = (text.match(PERCENTAGE_PATTERN) ?? []).map((rate) =>
    Number(rate.replace(',', '.'))
  );
  return amounts.findLast((tax, taxIndex) => {
    const rates = [...percentages, ...amounts.slice(0, taxIndex)].filter(
      (rate) => rate <= MAX_TAX_RATE
    );
    const bases = amounts.filter(
      (base) => tax > 0 && base <= total && tax <= MAX_TAX_SHARE * (base + tax)
    );
    if (percentages.some((rate) => isTaxAtRate(tax, total - tax, rate))) return true;
    return bases.some(
      (base) =>
        bases.some((gross) => isSameAmount(base + tax, gross)) ||
        rates.some((rate) => isTaxAtRate(tax, base, rate) || isTaxAtRate(tax, base - tax, rate))
    );
  });
}

function findLabelledTax(
  { keywordKinds, role, price }: ReceiptLine,
  total: LinePrice
): number | undefined {
  if (!keywordKinds.has('tax') || role === 'net' || !price) return undefined;
  const isCountOrRate = price.isBare && total.hasFraction && Number.isInteger(price.amount);
  return isCountOrRate ? undefined : price.amount;
}
