import { isSameAmount } from '../arithmetic';
import type { ReceiptLine } from '../ReceiptLine';
import { MAX_TAX_CLASS_NUMBER, MAX_TAX_SHARE, MAX_TAX_TABLE_ROW_COUNT } from '../receiptSettings';

export interface TaxEntry {
  line: ReceiptLine;
  amount: number;
}

const PERCENTAGE_PATTERN = /\d{1,2}(?:[.,]\d{1,3})?(?= ?%)/g;

/** Returns the tax of each line that is labelled as one, and of each row of a tax table. */
export function findTaxEntries(lines: ReceiptLine[], total: number): TaxEntry[] {
  return lines.flatMap((line) => {
    const nearbyLines = lines.slice(
      Math.max(0, line.index - MAX_TAX_TABLE_ROW_COUNT),
      line.index + 1
    );
    const isInTaxTable =
      line.text.includes('%') || nearbyLines.some(({ keywordKinds }) => keywordKinds.has('tax'));
    const amount =
      (isInTaxTable ? findComputedTax(line, total) : undefined) ?? findLabelledTax(line, total);
    return amount !== undefined && amount >= 0 && amount <= MAX_TAX_SHARE * total
      ? [{ line, amount }]
      : [];
  });
}

/** Allows for rounding to the currency's minor unit, line by line. */
export function isTaxAtRate(tax: number, netAmount: number, rate: number): boolean {
  const tolerance =
    Number.isInteger(tax) && Number.isInteger(netAmount) && tax > MAX_TAX_CLASS_NUMBER ? 1 : 0.02;
  return tax > 0 && Math.abs((netAmount * rate) / 100 - tax) <= tolerance;
}

/** Finds the column that is the gross less the net amount, or the printed rate of either. */
function findComputedTax({ text, amounts, role }: ReceiptLine, total: number): number | undefined {
  if (['discount', 'service', 'tip', 'note'].includes(role)) return undefined;
  const percentages = (text.match(PERCENTAGE_PATTERN) ?? []).map((rate) =>
    Number(rate.replace(',', '.'))
  );
  const bases = amounts.filter((amount) => amount <= total);
  return amounts.findLast((tax, taxIndex) => {
    const rates = [
      ...percentages,
      ...amounts.slice(0, taxIndex).filter((rate) => rate <= MAX_TAX_CLASS_NUMBER),
    ];
    return bases.some(
      (base) =>
        tax > 0 &&
        tax < base / 3 &&
        (bases.some((gross) => isSameAmount(base + tax, gross)) ||
          rates.some((rate) => isTaxAtRate(tax, base, rate) || isTaxAtRate(tax, base - tax, rate)))
    );
  });
}

function findLabelledTax(
  { keywordKinds, role, price }: ReceiptLine,
  total: number
): number | undefined {
  if (!keywordKinds.has('tax') || role === 'net' || !price) return undefined;
  return price.isBare && !Number.isInteger(total) && Number.isInteger(price.amount)
    ? undefined
    : price.amount;
}
