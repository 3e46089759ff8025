import type { Match } from './Match';
import type { FoldedLabel } from '../lexicon/foldLabel';
import { getScript } from '../lexicon/spans';

function isBetweenWords(text: FoldedLabel, index: number): boolean {
  const letter = text.letters[index];
  if (!letter || letter.isWordStart) return true;
  const { script, sourceStart } = letter;
  return script.segmenter?.segment(text.source).containing(sourceStart)?.index === sourceStart;
}

/** Finds the short or corrected matches next to unknown letters of a word: "ham" in "Hamlet". */
export function findFragments(text: FoldedLabel, matches: Match[]): Match[] {
  return matches.filter(({ start, end, kind }, index) => {
    const isDistinctive = end - start >= getScript(text, start).minFragmentLength;
    if (isDistinctive && kind !== 'corrected') return false;
    const isStartKnown = matches[index - 1]?.end === start || isBetweenWords(text, start);
    const isEndKnown = matches[index + 1]?.start === end || isBetweenWords(text, end);
    return !isStartKnown || !isEndKnown;
  });
}
