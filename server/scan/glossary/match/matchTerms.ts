import type { Lexicon } from '../lexicon/buildLexicon';
import type { FoldedLabel } from '../lexicon/foldLabel';
import { getLexicon } from '../lexicon/getLexicon';
import { LATIN_SCRIPT } from '../lexicon/scripts';
import { coversWholeWords } from '../lexicon/spans';
import type { SourceLanguage } from '../sourceLanguages';
import { findCorrectedMatches } from './findCorrectedMatches';
import { findExactMatches } from './findExactMatches';
import { findFragments } from './findFragments';
import { findInflectedMatches } from './findInflectedMatches';
import type { Match } from './Match';
import { selectMatches } from './selectMatches';

/** A longer text is a paragraph, not a dish name. */
const MAX_LETTER_COUNT = 200;

function findMatches(text: FoldedLabel, lexicon: Lexicon): Match[] {
  return findExactMatches(text, lexicon).concat(findInflectedMatches(text, lexicon));
}

function findBorrowedMatches(text: FoldedLabel): Match[] {
  if (!LATIN_SCRIPT.pattern.test(text.key)) return [];
  return findMatches(text, getLexicon('loanwords'))
    .filter((match) => coversWholeWords(text, match))
    .map((match) => ({ ...match, kind: 'borrowed' }));
}

function selectWithoutFragments(text: FoldedLabel, candidates: Match[]): Match[] {
  const matches = selectMatches(text, candidates);
  const fragments = findFragments(text, matches);
  if (fragments.length === 0) return matches;
  return selectWithoutFragments(
    text,
    candidates.filter((candidate) => !fragments.includes(candidate))
  );
}

/** Returns the terms of `text` in reading order. Loanwords and corrections only fill gaps. */
export function matchTerms(text: FoldedLabel, language: SourceLanguage): Match[] {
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
