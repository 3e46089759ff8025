import { countLetters } from '@core/price/tag/countLetters';

import { TOTAL_ROLES } from '../lineRoles';
import type { ReceiptLine } from '../ReceiptLine';
import { MAX_SUFFIX_LETTER_COUNT } from '../receiptSettings';

/** Corrects the roles that depend on other lines. */
export function resolveContextRoles(lines: ReceiptLine[]): ReceiptLine[] {
  const ratedTips = lines.filter(({ role, text }) => role === 'tip' && text.includes('%'));
  return lines.map((line) => {
    // A choice of tips is a suggestion.
    if (ratedTips.length > 1 && ratedTips.includes(line)) return { ...line, role: 'note' };
    const previousLine = lines[line.index - 1];
    return previousLine && isAmountOf(previousLine, line)
      ? { ...line, role: previousLine.role }
      : line;
  });
}

/** A total in large print often stands alone below its label. */
function isAmountOf(labelLine: ReceiptLine, { role, text, amounts, price }: ReceiptLine): boolean {
  const isLoneLabel =
    TOTAL_ROLES.includes(labelLine.role) &&
    !labelLine.price &&
    !labelLine.keywordKinds.has('column');
  const isLoneAmount = role === 'unlabelled' && amounts.length === 1 && price?.isBare === false;
  return isLoneLabel && isLoneAmount && countLetters(text) < MAX_SUFFIX_LETTER_COUNT;
}
