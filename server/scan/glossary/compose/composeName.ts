import type { AppLanguage } from '@core/languages';

import type { Token } from '../match/tokenizeLabel';
import type { SourceLanguage } from '../sourceLanguages';
import { formatName } from './formatName';
import { parseNounPhrase } from './parseNounPhrase';
import { PHRASE_RENDERERS } from './phraseRenderers';
import { splitClauses } from './splitClauses';

/** Marks where the object goes in a postposition such as "…抜き" (without). */
const OBJECT_PLACEHOLDER = '…';

function translateToken(token: Token, targetLanguage: AppLanguage): string {
  const text = token.entry?.translations[targetLanguage] ?? token.printedText;
  return token.quantity ? `${token.quantity} ${text}` : text;
}

/** Unknown words stay as printed, on the side of the clause where they were. Notes come last. */
function renderClause(
  tokens: Token[],
  sourceLanguage: SourceLanguage,
  targetLanguage: AppLanguage,
  preposition?: string
): string {
  const renderPhrase = PHRASE_RENDERERS[targetLanguage];
  const listWords = (...roles: Token['role'][]): string[] =>
    tokens
      .filter((token) => roles.includes(token.role))
      .map((token) => translateToken(token, targetLanguage));

  const entries = tokens.map((token) => token.entry).filter((entry) => entry !== undefined);
  const phrase = parseNounPhrase(entries, sourceLanguage, targetLanguage);
  const words = listWords('unknown');
  words.splice(
    tokens.find((token) => token.role !== 'filler')?.role === 'unknown' ? 1 : 0,
    0,
    phrase ? renderPhrase(phrase, preposition) : listWords('style', 'modifier').join(' ')
  );
  const text = words.join(' ').trim();
  const notes = listWords('note').join(', ');
  return text && notes ? `${text} (${notes})` : text + notes;
}

/** Writes `tokens` as one name with the word order and agreement of `targetLanguage`. */
export function composeName(
  tokens: Token[],
  sourceLanguage: SourceLanguage,
  targetLanguage: AppLanguage
): string {
  const texts: string[] = [];
  let preposition: string | undefined;
  let closingText = '';
  for (const { separator, tokens: clauseTokens } of splitClauses(tokens, sourceLanguage)) {
    const separatorText = separator ? translateToken(separator, targetLanguage) : '';
    const [openingText = '', nextClosingText = ''] = separatorText.split(OBJECT_PLACEHOLDER);
    if (separator?.role === 'preposition') preposition = separatorText;
    if (separator?.role !== 'conjunction') {
      texts.push(closingText);
      closingText = nextClosingText;
    }
    texts.push(
      openingText,
      renderClause(clauseTokens, sourceLanguage, targetLanguage, preposition)
    );
  }
  return formatName([...texts, closingText].join(' '));
}
