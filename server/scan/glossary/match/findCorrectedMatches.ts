import { AFFIX_LENGTH, type Lexicon, type Term } from '../lexicon/buildLexicon';
import type { FoldedText } from '../lexicon/foldText';
import { coversWholeWords, getScript, isCharacterBoundary, type Span } from '../lexicon/spans';
import { findUnambiguousEntry } from './findUnambiguousEntry';
import type { Match } from './Match';

/** The printed length minus the term's: a wrong, a missing and an extra letter. */
const LENGTH_DIFFERENCES = [0, -1, 1];

function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const firstRest = first.slice(first.length >= second.length ? index + 1 : index);
  const secondRest = second.slice(second.length >= first.length ? index + 1 : index);
  return firstRest === secondRest && first !== second;
}

function isMisreadingOf(text: FoldedText, span: Span, { key }: Term): boolean {
  const { start, end } = span;
  const script = getScript(text, start);
  if (key.length < script.minCorrectedLength || end - start < script.minCorrectedLength)
    return false;
  const isAligned = script.lettersPerWord
    ? isCharacterBoundary(text, start) && isCharacterBoundary(text, end)
    : coversWholeWords(text, span);
  return isAligned && isOneEditApart(text.key.slice(start, end), key);
}

/** Finds long terms with one OCR error, which leaves either their prefix or their suffix intact. */
export function findCorrectedMatches(text: FoldedText, lexicon: Lexicon): Match[] {
  const candidates: (Span & { term: Term })[] = [];
  const addCandidate = (term: Term, start: number, end: number): void => {
    if (start < 0 || end > text.key.length) return;
    if (isMisreadingOf(text, { start, end }, term)) candidates.push({ start, end, term });
  };
  for (let start = 0, end = AFFIX_LENGTH; end <= text.key.length; start++, end++) {
    const affix = text.key.slice(start, end);
    for (const difference of LENGTH_DIFFERENCES) {
      for (const term of lexicon.termsByPrefix.get(affix) ?? []) {
        addCandidate(term, start, start + term.key.length + difference);
      }
      for (const term of lexicon.termsBySuffix.get(affix) ?? []) {
        addCandidate(term, end - term.key.length - difference, end);
      }
    }
  }

  return candidates.flatMap(({ start, end }): Match[] => {
    const entry = findUnambiguousEntry(
      candidates
        .filter((candidate) => candidate.start === start && candidate.end === end)
        .flatMap(({ term }) => term.readings.map((reading) => reading.entry))
    );
    return entry ? [{ start, end, entry, kind: 'corrected' }] : [];
  });
}
