import { maxBy } from 'es-toolkit';

import { AFTER_SUBTOTAL_ROLES, SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MIN_TOTAL_SCORE } from '../receiptSettings';
import { isSumOfPrecedingLines } from './isSumOfPrecedingLines';
import { scoreTotal } from './scoreTotal';
import { supersedesTotal } from './supersedesTotal';

const CANDIDATE_ROLES: LineRole[] = [...SUM_ROLES, 'unlabelled', 'card'];

/** Returns the first line that states the amount paid, or nothing when no amount is convincing. */
export function findTotalLine(lines: PricedLine[], currencyCode?: string): PricedLine | undefined {
  const candidates = lines
    .filter((line) => line.price.amount > 0 && isCandidate(line, lines))
    .map((line) => ({ line, score: scoreTotal(line.price.amount, lines, currencyCode) }))
    .filter(({ score }) => score >= MIN_TOTAL_SCORE);
  const candidateLines = candidates.map(({ line }) => line);
  const bestAmount = maxBy(candidates, ({ score }) => score)?.line.price.amount;
  const bestLines = candidateLines.filter(({ price }) => price.amount === bestAmount);
  const bestLine = selectEndOfBill(bestLines, lines);
  if (!bestLine) return undefined;
  return candidateLines.reduce(
    (total, line) => (supersedesTotal(line, total, lines) ? line : total),
    bestLine
  );
}

/** On curled paper, the total may share its row with the label of a tax or an adjustment. */
function isCandidate(line: PricedLine, lines: PricedLine[]): boolean {
  return (
    CANDIDATE_ROLES.includes(line.role) ||
    line.keywordKinds.has('total') ||
    (AFTER_SUBTOTAL_ROLES.includes(line.role) && isSumOfPrecedingLines(line, lines))
  );
}

/** A single item, a payment and a card slip above the items may all repeat the total. */
function selectEndOfBill(totalLines: PricedLine[], lines: PricedLine[]): PricedLine | undefined {
  const firstItem = lines.find(({ role, price }) => role === 'unlabelled' && !price.isBare);
  const laterLines = totalLines.filter(({ index }) => index > (firstItem?.index ?? -1));
  const sumLine = laterLines.find((line) => isSumOfPrecedingLines(line, lines));
  const billLines = sumLine ? laterLines : totalLines;
  return (
    billLines.find(({ role }) => TOTAL_ROLES.includes(role)) ??
    billLines.find(({ role }) => role !== 'unlabelled') ??
    totalLines.find((line) => isSumOfPrecedingLines(line, lines)) ??
    laterLines[0] ??
    totalLines.at(-1)
  );
}
