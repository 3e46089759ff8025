import { sumBy } from 'es-toolkit';

import { countLetters } from '@core/price/tag/countLetters';

import { getSignedAmount, isSameAmount } from '../arithmetic';
import { SUM_ROLES } from '../lineRoles';
import { isPriced, type PricedLine, type ReceiptLine } from '../ReceiptLine';
import { MAX_TAX_ABBREVIATION_LENGTH } from '../receiptSettings';

/** An unknown abbreviation whose amount leads from the subtotal to the total is a local tax. */
export function labelAddedTaxes(lines: ReceiptLine[], totalLine: PricedLine): ReceiptLine[] {
  const billLines = lines.slice(0, totalLine.index).filter(isPriced);
  const subtotalIndex = billLines.findLastIndex(({ role }) => SUM_ROLES.includes(role));
  const summaryLines = billLines.slice(subtotalIndex);
  if (
    subtotalIndex < 0 ||
    !isSameAmount(sumBy(summaryLines, getSignedAmount), totalLine.price.amount)
  )
    return lines;

  const taxLines: ReceiptLine[] = summaryLines.filter(
    ({ role, text, price }) =>
      role === 'unlabelled' && price.amount > 0 && countLetters(text) <= MAX_TAX_ABBREVIATION_LENGTH
  );
  return lines.map((line) =>
    taxLines.includes(line) ? { ...line, role: 'tax', keywordKinds: new Set(['tax']) } : line
  );
}
