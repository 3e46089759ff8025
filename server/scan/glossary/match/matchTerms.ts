import type { Lexicon } from '../lexicon/buildLexicon';
import type { FoldedText } from '../lexicon/foldText';
import { getLexicon } from '../lexicon/getLexicon';
import { LATIN_SCRIPT } from '../lexicon/scripts';
import { coversWholeWords, getScript, isWordBoundary } from '../lexicon/spans';
import type { SourceLanguage } from '../sourceLanguages';
import { findCorrectedMatches } from './findCorrectedMatches';
import { findExactMatches } from './findExactMatches';
import { findInflectedMatches } from './findInflectedMatches';
import type { Match } from './Match';
import { selectMatches } from './selectMatches';

/** A longer text is a paragraph, not a dish name. */
const MAX_LETTER_COUNT = 200;

function findMatches(text: FoldedText, lexicon: Lexicon): Match[] {
  return findExactMatches(text, lexicon).concat(findInflectedMatches(text, lexicon));
}

function findBorrowedMatches(text: FoldedText): Match[] {
  if (!LATIN_SCRIPT.pattern.test(text.key)) return [];
  return findMatches(text, getLexicon('loanwords'))
    .filter((match) => coversWholeWords(text, match))
    .map((match) => ({ ...match, kind: 'borrowed' }));
}

/** A fragment is a short match next to unknown letters of the same word: "ham" in "Hamlet". */
function findFragments(text: FoldedText, matches: Match[]): Match[] {
  return matches.filter(({ start, end }, index) => {
    const isStartKnown = isWordBoundary(text, start) || matches[index - 1]?.end === start;
    const isEndKnown = isWordBoundary(text, end) || matches[index + 1]?.start === end;
    return !(isStartKnown && isEndKnown) && end - start < getScript(text, start).minFragmentLength;
  });
}

function selectWithoutFragments(text: FoldedText, candidates: Match[]): Match[] {
  const matches = selectMatches(text, candidates);
  const fragments = findFragments(text, matches);
  if (fragments.length === 0) return matches;
  return selectWithoutFragments(
    text,
    candidates.filter((candidate) => !fragments.includes(candidate))
  );
}

/** Returns the terms of `text` in reading order. Loanwords and corrections only fill gaps. */
export function matchTerms(text: FoldedText, language: SourceLanguage): Match[] {
  if (text.key.length > MAX_LETTER_COUNT) return [];
  const lexicon = getLexicon(language);
  const candidates = findMatches(text, lexicon);
  const matches = selectMatches(text, candidates);
  const matchedLength = matches.reduce((sum, { start, end }) => sum + end - start, 0);
  if (matchedLength === text.key.length) return matches;

  return selectWithoutFragments(text, [
    ...candidates,
    ...findBorrowedMatches(text),
    ...findCorrectedMatches(text, lexicon),
  ]);
}
