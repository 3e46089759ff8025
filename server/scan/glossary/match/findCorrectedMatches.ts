import { findUnambiguousEntry } from './findUnambiguousEntry';
import type { Match } from './Match';
import { AFFIX_LENGTH, type Lexicon, PREFIX_LENGTH, type Term } from '../lexicon/buildLexicon';
import type { FoldedLabel } from '../lexicon/foldLabel';
import {
  getScript,
  isCharacterBoundary,
  isWordBoundary,
  type Span,
  splitWords,
} from '../lexicon/spans';

interface Candidate extends Span {
  term: Term;
}

/** The printed length minus the term's: a wrong, a missing and an extra letter. */
const LENGTH_DIFFERENCES = [0, -1, 1];

/** One edit apart means that the common prefix and suffix leave one letter of the longer text. */
function isOneEditApart({ key }: FoldedLabel, { start, end, term }: Candidate): boolean {
  const minLength = Math.min(end - start, term.key.length);
  let prefixLength = 0;
  while (prefixLength < minLength && key[start + prefixLength] === term.key[prefixLength]) {
    prefixLength++;
  }
  const suffixLength = Math.max(end - start, term.key.length) - prefixLength - 1;
  for (let offset = 1; offset <= suffixLength; offset++) {
    if (key[end - offset] !== term.key[term.key.length - offset]) return false;
  }
  return suffixLength >= 0;
}

function isMisreading(text: FoldedLabel, candidate: Candidate): boolean {
  const { start, end, term } = candidate;
  if (!isTermBoundary(text, start) || !isTermBoundary(text, end)) return false;
  if (!isOneEditApart(text, candidate)) return false;
  const { isLogographic, lettersPerWord } = getScript(text, start);
  if (isLogographic) return end - start === term.key.length;
  // Without spaces, an extra letter next to a complete term belongs to another word.
  return !lettersPerWord || !text.key.slice(start, end).includes(term.key);
}

function isTermBoundary(text: FoldedLabel, index: number): boolean {
  if (index < 0 || index > text.key.length) return false;
  return getScript(text, index).lettersPerWord
    ? isCharacterBoundary(text, index)
    : isWordBoundary(text, index);
}

/** A word that is a term, even an ambiguous one, is no OCR error: "chien bo" is not "chiên bột". */
function hasUnlistedWord(text: FoldedLabel, span: Span, lexicon: Lexicon): boolean {
  return splitWords(text, span.start, span.end).some(({ start, end }) => {
    const word = text.key.slice(start, end);
    const terms = lexicon.termsByPrefix.get(word.slice(0, PREFIX_LENGTH)) ?? [];
    return terms.every((term) => term.key !== word);
  });
}

/** Finds long terms with one OCR error, which leaves either their prefix or their suffix intact. */
export function findCorrectedMatches(text: FoldedLabel, lexicon: Lexicon): Match[] {
  const candidates: Candidate[] = [];
  const addCandidate = (candidate: Candidate): void => {
    if (isMisreading(text, candidate) && hasUnlistedWord(text, candidate, lexicon))
      candidates.push(candidate);
  };
  for (let index = 0; index <= text.key.length; index++) {
    if (!isTermBoundary(text, index)) continue;
    const startingTerms = lexicon.longTermsByPrefix.get(
      text.key.slice(index, index + AFFIX_LENGTH)
    );
    const endingTerms = lexicon.longTermsBySuffix.get(text.key.slice(index - AFFIX_LENGTH, index));
    for (const difference of LENGTH_DIFFERENCES) {
      for (const term of startingTerms ?? []) {
        addCandidate({ start: index, end: index + term.key.length + difference, term });
      }
      for (const term of endingTerms ?? []) {
        addCandidate({ start: index - term.key.length - difference, end: index, term });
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
