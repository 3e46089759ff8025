import { restoreCents } from '../arithmetic';
import { SUM_ROLES } from '../lineRoles';
import { isPriced, type PricedLine, type ReceiptLine, replaceAmount } from '../ReceiptLine';
import { isPaidInCash } from './isPaidInCash';
import { isSumOfPrecedingLines } from './isSumOfPrecedingLines';

/**
 * OCR may drop a decimal separator or read a currency symbol as a digit. A sum that nothing
 * confirms takes the corrected amount when the preceding lines or a payment confirm that one.
 */
export function correctMisreadSums(lines: ReceiptLine[]): ReceiptLine[] {
  const pricedLines = lines.filter(isPriced);
  const isConfirmed = (line: PricedLine): boolean =>
    isSumOfPrecedingLines(line, pricedLines) ||
    isPaidInCash(line.price.amount, pricedLines) ||
    pricedLines.some(
      ({ index, role, price }) =>
        index !== line.index &&
        ['card', ...SUM_ROLES].includes(role) &&
        price.amount === line.price.amount
    );

  return lines.map((line) => {
    if (!isPriced(line) || !SUM_ROLES.includes(line.role) || isConfirmed(line)) return line;
    const corrections = listCorrections(line).filter((amount) => amount > 0);
    return corrections.map((amount) => replaceAmount(line, amount)).find(isConfirmed) ?? line;
  });
}

function listCorrections({ price: { amount, hasFraction, currencyCodes } }: PricedLine): number[] {
  const withoutFirstDigit = Number(String(amount).replace(/^\d(?=[1-9])/, ''));
  return [
    ...(hasFraction ? [] : [restoreCents(amount)]),
    ...(currencyCodes.length > 0 ? [] : [withoutFirstDigit]),
  ];
}
