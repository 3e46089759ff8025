import { maxBy } from 'es-toolkit';

import { SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MIN_TOTAL_SCORE } from '../receiptSettings';
import { isSumOfPrecedingLines } from './isSumOfPrecedingLines';
import { scoreTotal } from './scoreTotal';
import { supersedesTotal } from './supersedesTotal';

const CANDIDATE_ROLES: LineRole[] = [...SUM_ROLES, 'unlabelled', 'card'];

/** Returns the first line that states the amount paid, or nothing when no amount is convincing. */
export function findTotalLine(lines: PricedLine[], currencyCode?: string): PricedLine | undefined {
  const candidates = lines
    .filter(({ role, keywordKinds }) => CANDIDATE_ROLES.includes(role) || keywordKinds.has('total'))
    .filter(({ price }) => price.amount > 0)
    .map((line) => ({ line, score: scoreTotal(line.price.amount, lines, currencyCode) }))
    .filter(({ score }) => score >= MIN_TOTAL_SCORE);
  const candidateLines = candidates.map(({ line }) => line);
  const bestAmount = maxBy(candidates, ({ score }) => score)?.line.price.amount;
  const bestLines = candidateLines.filter(({ price }) => price.amount === bestAmount);
  const bestLine =
    bestLines.find(({ role }) => TOTAL_ROLES.includes(role)) ??
    bestLines.find(({ role }) => role !== 'unlabelled') ??
    bestLines.find((line) => isSumOfPrecedingLines(line, lines)) ??
    bestLines.at(-1);
  if (!bestLine) return undefined;
  return candidateLines.reduce(
    (total, line) => (supersedesTotal(line, total, lines) ? line : total),
    bestLine
  );
}
