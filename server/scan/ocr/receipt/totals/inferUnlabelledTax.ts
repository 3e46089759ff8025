import { isSameAmount } from '../arithmetic';
import { NON_TAX_ROLES } from '../lineRoles';
import type { ReceiptLine } from '../ReceiptLine';
import { COMMON_TAX_RATES } from '../receiptSettings';
import { isTaxAtRate } from './isTaxAtRate';

/** Finds two amounts in `summaryLines` that split `total` into a net amount and a usual tax. */
export function inferUnlabelledTax(summaryLines: ReceiptLine[], total: number): number | null {
  const netAmounts = summaryLines.flatMap(({ amounts }) => amounts);
  const tax = summaryLines
    .filter(({ role }) => !NON_TAX_ROLES.includes(role))
    .flatMap(({ amounts }) => amounts)
    .filter((amount) => netAmounts.some((netAmount) => isSameAmount(netAmount + amount, total)))
    .find((amount) => COMMON_TAX_RATES.some((rate) => isTaxAtRate(amount, total - amount, rate)));
  return tax ?? null;
}
