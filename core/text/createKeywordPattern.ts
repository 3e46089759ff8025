import { foldText } from './foldText';
import { isWordLetter, WORD_LETTER } from './wordLetter';

const REGEXP_SYNTAX_PATTERN = /[.*+?^${}()|[\]\\]/g;
const MAX_WHOLE_WORD_LENGTH = 5;
const NEVER_MATCHING_SOURCE = '(?!)';

function isWholeWord(keyword: string): boolean {
  return keyword.length <= MAX_WHOLE_WORD_LENGTH && isWordLetter(keyword.charAt(0));
}

function createSource(text: string): string {
  return text.replace(REGEXP_SYNTAX_PATTERN, '\\$&').replace(/ /g, ' ?');
}

/** Hermes tries every alternative at every offset, so they are grouped by their first character. */
function joinAlternatives(keywords: string[]): string {
  const initials = new Set(keywords.map((keyword) => keyword.charAt(0)));
  const groups = Array.from(initials, (initial) => {
    const endings = keywords
      .filter((keyword) => keyword.startsWith(initial))
      .map((keyword) => createSource(keyword.slice(1)));
    return `${createSource(initial)}(?:${endings.join('|')})`;
  });
  return groups.join('|') || NEVER_MATCHING_SOURCE;
}

/**
 * Returns a pattern that finds any of `keywords` in the output of `foldText`. OCR drops spaces,
 * so those in a keyword are optional, and only a short keyword has to be a whole word.
 */
export function createKeywordPattern(keywords: readonly string[]): RegExp {
  const folded = keywords.map(foldText).sort((first, second) => second.length - first.length);
  const substrings = joinAlternatives(folded.filter((keyword) => !isWholeWord(keyword)));
  const words = joinAlternatives(folded.filter(isWholeWord));
  return new RegExp(`${substrings}|(?<!${WORD_LETTER})(?:${words})(?!${WORD_LETTER})`);
}
