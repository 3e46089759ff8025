import { sumBy } from 'es-toolkit';

import { isSameAmount, removeSymbolDigit } from '../arithmetic';
import { SUM_ROLES } from '../lineRoles';
import type { ItemCandidate } from './findItemCandidates';

/** Returns the likeliest selection that adds up to one of `targetSums`, or else the likely items. */
export function reconcileItems(candidates: ItemCandidate[], targetSums: number[]): ItemCandidate[] {
  for (const selection of generateSelections(candidates, Math.max(...targetSums))) {
    const sum = sumBy(selection, ({ amount }) => amount);
    if (targetSums.some((targetSum) => isSameAmount(sum, targetSum))) return selection;
  }
  return candidates.filter(({ isLikely }) => isLikely);
}

function* generateSelections(
  candidates: ItemCandidate[],
  maxSum: number
): Generator<ItemCandidate[]> {
  const likely = candidates.filter(({ isLikely }) => isLikely);
  const possible = candidates.filter(
    ({ isLikely, line }) => isLikely || !SUM_ROLES.includes(line.role)
  );
  yield likely;
  // One line is misjudged.
  for (const misjudged of candidates.toReversed()) {
    yield candidates.filter((candidate) => candidate.isLikely !== (candidate === misjudged));
  }
  // One line, or each of the last lines, is a discount without a sign or a known keyword.
  for (const [index, discount] of likely.entries())
    yield likely.with(index, negateAmount(discount));
  const trailing = possible.slice(possible.findLastIndex(({ isLikely }) => isLikely) + 1);
  yield [...likely, ...trailing.map(negateAmount)];
  // The amounts above the sum begin with a currency symbol that is read as a digit.
  yield likely.map((item) =>
    item.amount > maxSum ? { ...item, amount: removeSymbolDigit(item.amount) } : item
  );
  // Numbers in the header, or sums with illegible labels, surround the items.
  for (const lines of [likely, possible]) {
    for (let end = 1; end <= lines.length; end++) {
      for (let start = 0; start < Math.min(end, lines.length / 2); start++)
        yield lines.slice(start, end);
    }
  }
}

function negateAmount(candidate: ItemCandidate): ItemCandidate {
  return { ...candidate, amount: -candidate.amount };
}
