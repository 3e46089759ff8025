import { escapeRegExp, groupBy } from 'es-toolkit';

import { foldText } from '@core/text/foldText';
import { isWordLetter } from '@core/text/wordLetter';

import { ASIA_KEYWORDS } from './asiaKeywords';
import { EASTERN_EUROPE_KEYWORDS } from './easternEuropeKeywords';
import type { KeywordKind } from './KeywordSet';
import { LOOKALIKES } from './lookalikes';
import { WESTERN_EUROPE_KEYWORDS } from './westernEuropeKeywords';

/** OCR drops spaces, so a longer keyword also matches at the start or the end of a word. */
const MAX_WHOLE_WORD_LENGTH = 4;
const WORD_START = '(?<![a-zα-ωа-я])';
const WORD_END = '(?![a-zα-ωа-я])';
const JOINED_WORDS_PATTERN = /(?<=[a-z]{3})(?=[A-Z])/g;

/** Accepts a lookalike for each character, and the spaces of letter-spaced print. */
function createKeywordSource(keyword: string): string {
  const characters = [...foldText(keyword).replaceAll(' ', '')]
    .map((character) => [character, ...(LOOKALIKES[character]?.split(' ') ?? [])])
    .map((variants) => `(?:${variants.map(escapeRegExp).join('|')})`);
  const spaced = characters.join(' ?');
  if (!isWordLetter(keyword.charAt(0))) return spaced;
  const wholeWord = WORD_START + spaced + WORD_END;
  if (characters.length <= MAX_WHOLE_WORD_LENGTH) return wholeWord;
  const unspaced = characters.join('');
  return [wholeWord, WORD_START + unspaced, unspaced + WORD_END].join('|');
}

const keywordLists = [WESTERN_EUROPE_KEYWORDS, EASTERN_EUROPE_KEYWORDS, ASIA_KEYWORDS]
  .flatMap((languages) => Object.values(languages))
  .flatMap((keywordSet) => Object.entries(keywordSet) as [KeywordKind, string][]);

const patterns = Object.entries(groupBy(keywordLists, ([kind]) => kind)).map(([kind, lists]) => {
  const keywords = new Set(lists.flatMap(([, list]) => list.split(', ')));
  const pattern = new RegExp([...keywords].map(createKeywordSource).join('|'));
  return { kind: kind as KeywordKind, pattern };
});

export function findKeywordKinds(text: string): Set<KeywordKind> {
  const foldedText = foldText(text.replace(JOINED_WORDS_PATTERN, ' '));
  return new Set(
    patterns.filter(({ pattern }) => pattern.test(foldedText)).map(({ kind }) => kind)
  );
}
