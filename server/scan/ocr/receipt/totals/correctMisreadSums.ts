import { removeSymbolDigit, restoreCents } from '../arithmetic';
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
  const findRepetitions = (line: PricedLine): PricedLine[] =>
    pricedLines.filter(
      ({ index, price }) => index !== line.index && price.amount === line.price.amount
    );
  const isConfirmed = (line: PricedLine): boolean =>
    isSumOfPrecedingLines(line, pricedLines) ||
    isPaidInCash(line.price.amount, pricedLines) ||
    findRepetitions(line).some(({ role }) => role === 'card');

  return lines.map((line) => {
    if (!isPriced(line) || !SUM_ROLES.includes(line.role)) return line;
    if (findRepetitions(line).length > 0 || isConfirmed(line)) return line;
    return (
      listCorrections(line)
        .map((amount) => replaceAmount(line, amount))
        .find(isConfirmed) ?? line
    );
  });
}

function listCorrections({ price: { amount, hasFraction, currencyCodes } }: PricedLine): number[] {
  return [
    ...(hasFraction ? [] : [restoreCents(amount)]),
    ...(currencyCodes.length > 0 ? [] : [removeSymbolDigit(amount)]),
  ];
}
