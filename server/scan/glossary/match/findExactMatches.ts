import { AFFIX_LENGTH, type Lexicon, type Term } from '../lexicon/buildLexicon';
import type { FoldedText } from '../lexicon/foldText';
import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import { coversWholeWords, getScript, isCharacterBoundary, listMarks } from '../lexicon/spans';
import { findUnambiguousEntry } from './findUnambiguousEntry';
import type { Match } from './Match';

/** Chooses the reading of `term` by the marks printed at `start`: the same, fewer, then others. */
function selectReading(text: FoldedText, start: number, term: Term): GlossaryEntry | undefined {
  const { length } = term.key;
  const printedMarks = listMarks(text, start, start + length);
  const compatibleReadings = term.readings.filter(({ marks }) =>
    printedMarks.every((mark) => marks.includes(mark))
  );
  const equalReading = compatibleReadings.find(({ marks }) => marks.length === printedMarks.length);
  if (equalReading) return equalReading.entry;

  const script = getScript(text, start);
  const [readings, minLength] =
    compatibleReadings.length > 0
      ? [compatibleReadings, script.minUnmarkedLength]
      : [term.readings, script.minMismarkedLength];
  if (length < minLength) return undefined;
  return findUnambiguousEntry(readings.map((reading) => reading.entry));
}

function isPrintedAt(text: FoldedText, start: number, { key }: Term): boolean {
  const end = start + key.length;
  return (
    text.key.startsWith(key, start) &&
    isCharacterBoundary(text, end) &&
    (key.length >= getScript(text, start).minCompoundPartLength ||
      coversWholeWords(text, { start, end }))
  );
}

/** Finds every occurrence of a term in `text`, across spaces and inside compounds. */
export function findExactMatches(text: FoldedText, lexicon: Lexicon): Match[] {
  const matches: Match[] = [];
  for (let start = 0; start < text.key.length; start++) {
    if (!isCharacterBoundary(text, start)) continue;
    const maxPrefixEnd = Math.min(start + AFFIX_LENGTH, text.key.length);
    for (let prefixEnd = start + 1; prefixEnd <= maxPrefixEnd; prefixEnd++) {
      for (const term of lexicon.termsByPrefix.get(text.key.slice(start, prefixEnd)) ?? []) {
        const entry = isPrintedAt(text, start, term) && selectReading(text, start, term);
        if (entry) matches.push({ start, end: start + term.key.length, entry, kind: 'exact' });
      }
    }
  }
  return matches;
}
