import { findUnambiguousEntry } from './findUnambiguousEntry';
import { isPlausibleMatch } from './isPlausibleMatch';
import type { Match } from './Match';
import { type Lexicon, PREFIX_LENGTH, type Term } from '../lexicon/buildLexicon';
import type { FoldedLabel } from '../lexicon/foldLabel';
import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import { getScript, isCharacterBoundary, listMarks } from '../lexicon/spans';

/** Chooses the reading of `term` by the marks printed at `start`: the same, fewer, then others. */
function selectReading(
  text: FoldedLabel,
  start: number,
  term: Term,
  hasLostMarks: boolean
): GlossaryEntry | undefined {
  const { length } = term.key;
  const printedMarks = listMarks(text, start, start + length);
  const compatibleReadings = term.readings.filter(({ marks }) =>
    printedMarks.every((mark) => marks.includes(mark))
  );
  const equalReading = compatibleReadings.find(({ marks }) => marks.length === printedMarks.length);
  if (equalReading && !hasLostMarks) return equalReading.entry;

  const script = getScript(text, start);
  const [readings, minLength] =
    compatibleReadings.length > 0
      ? [compatibleReadings, script.minUnmarkedLength]
      : [term.readings, script.minMismarkedLength];
  if (length < minLength) return undefined;
  return findUnambiguousEntry(readings.map((reading) => reading.entry));
}

/** Finds every occurrence of a term in `text`, across spaces and inside compounds. */
export function findExactMatches(text: FoldedLabel, lexicon: Lexicon): Match[] {
  // Almost every Vietnamese name has a mark, so in one without any, "kho" may be "khô".
  const hasLostMarks = lexicon.language === 'vi' && listMarks(text).length === 0;
  const matches: Match[] = [];
  for (let start = 0; start < text.key.length; start++) {
    if (!isCharacterBoundary(text, start)) continue;
    const maxPrefixEnd = Math.min(start + PREFIX_LENGTH, text.key.length);
    for (let prefixEnd = start + 1; prefixEnd <= maxPrefixEnd; prefixEnd++) {
      for (const term of lexicon.termsByPrefix.get(text.key.slice(start, prefixEnd)) ?? []) {
        const entry =
          text.key.startsWith(term.key, start) && selectReading(text, start, term, hasLostMarks);
        if (entry) matches.push({ start, end: start + term.key.length, entry, kind: 'exact' });
      }
    }
  }
  return matches.filter((match) => isPlausibleMatch(text, match));
}
