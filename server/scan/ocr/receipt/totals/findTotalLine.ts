import { maxBy, takeWhile } from 'es-toolkit';

import { isSameAmount } from '../arithmetic';
import { PAYMENT_ROLES, SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MAX_ADJUSTMENT_COUNT, MIN_TOTAL_SCORE } from '../receiptSettings';
import { scoreTotal } from './scoreTotal';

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
    bestLines.at(-1);
  if (!bestLine) return undefined;
  return candidateLines.reduce(
    (total, line) => (supersedes(line, total, lines) ? line : total),
    bestLine
  );
}

/** Returns whether the tax, tip, charges or discounts between the two lines lead to `later`. */
function supersedes(later: PricedLine, earlier: PricedLine, lines: PricedLine[]): boolean {
  if (later.index <= earlier.index || later.price.amount === earlier.price.amount) return false;
  if (TOTAL_ROLES.includes(earlier.role) && later.role === 'unlabelled') return false;
  const between = lines.filter(({ index }) => index > earlier.index && index < later.index);
  if (between.length > MAX_ADJUSTMENT_COUNT) return false;
  return takeWhile(between, ({ role }) => !PAYMENT_ROLES.includes(role))
    .map(listPossibleEffects)
    .reduce(
      (sums, effects) => sums.flatMap((sum) => effects.map((effect) => sum + effect)),
      [earlier.price.amount]
    )
    .some((sum) => isSameAmount(sum, later.price.amount));
}

/** A tax may already be included, and a deduction may be printed without its sign. */
function listPossibleEffects({ role, price: { amount } }: PricedLine): number[] {
  if (SUM_ROLES.includes(role) || role === 'note') return [0];
  return role === 'tax' ? [0, amount] : [0, amount, -amount];
}
