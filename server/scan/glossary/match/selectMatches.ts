import type { Match, MatchKind } from './Match';
import type { FoldedLabel } from '../lexicon/foldLabel';
import { coversWholeWords } from '../lexicon/spans';

/** A letter outweighs the cost of a match: cover the most text, then use the fewest terms. */
const LETTER_SCORE = 100;
const COST_BY_KIND: Record<MatchKind, number> = {
  exact: 10,
  inflected: 12,
  borrowed: 14,
  corrected: 90,
};
const WORD_SPLIT_COST = 3;
/** Breaks a tie against a one-letter part: 炸 + 鸡腿 (fried drumstick), not 炸鸡 + 腿. */
const SINGLE_LETTER_COST = 1;

interface Selection {
  score: number;
  matches: Match[];
}

function scoreMatch(text: FoldedLabel, match: Match): number {
  const length = match.end - match.start;
  const splitCost = coversWholeWords(text, match) ? 0 : WORD_SPLIT_COST;
  const lengthCost =
    length === 1 && ['ingredient', 'part'].includes(match.entry.role) ? SINGLE_LETTER_COST : 0;
  return length * LETTER_SCORE - COST_BY_KIND[match.kind] - splitCost - lengthCost;
}

/** Returns the best sequence of `candidates` without overlaps, in reading order. */
export function selectMatches(text: FoldedLabel, candidates: Match[]): Match[] {
  let best: Selection = { score: 0, matches: [] };
  const bestByEnd: Selection[] = [];
  for (const match of [...candidates].sort((first, second) => first.end - second.end)) {
    while (bestByEnd.length < match.end) bestByEnd.push(best);
    const previous = bestByEnd[match.start] ?? best;
    const score = previous.score + scoreMatch(text, match);
    if (score > best.score) best = { score, matches: [...previous.matches, match] };
  }
  return best.matches;
}
