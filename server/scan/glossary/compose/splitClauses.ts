import { isNounRole } from '../lexicon/GlossaryEntry';
import type { Token } from '../match/tokenizeLabel';
import type { SourceLanguage } from '../sourceLanguages';
import { HEAD_FINAL_LANGUAGES, VERB_FINAL_LANGUAGES } from './wordOrder';

interface Clause {
  /** The preposition, conjunction, punctuation or quantity before the clause. */
  separator?: Token;
  tokens: Token[];
}

const SEPARATOR_ROLES: Token['role'][] = ['preposition', 'conjunction', 'punctuation', 'quantity'];

function hasRole(clause: Clause, roles: Token['role'][]): boolean {
  return clause.tokens.some((token) => roles.includes(token.role));
}

/** "Ham and cheese sandwich" is one dish, and so is a name whose second half has no noun. */
function continuesClause(previous: Clause, next: Clause, language: SourceLanguage): boolean {
  if (next.separator?.role === 'preposition') {
    const isNegated = next.separator.entry?.translations.en === 'without';
    return (
      !isNegated &&
      hasRole(next, ['modifier', 'style', 'note']) &&
      !next.tokens.some((token) => isNounRole(token.role))
    );
  }
  const neighbours = [previous.tokens.at(-1), next.tokens[0]];
  return (
    next.separator?.entry?.translations.en === 'and' &&
    neighbours.every((token) => token && isNounRole(token.role) && token.role !== 'dish') &&
    hasRole(HEAD_FINAL_LANGUAGES.includes(language) ? next : previous, ['dish'])
  );
}

/** Moves each postposition before its object: "ネギ抜き" becomes "without spring onion". */
function movePostpositions(tokens: Token[]): Token[] {
  const movedTokens: Token[] = [];
  for (const token of tokens) {
    movedTokens.splice(token.role === 'preposition' ? -1 : movedTokens.length, 0, token);
  }
  return movedTokens;
}

/** Splits a label into the clauses that keep their printed order in every target language. */
export function splitClauses(tokens: Token[], language: SourceLanguage): Clause[] {
  const segments: Clause[] = [{ tokens: [] }];
  for (const token of VERB_FINAL_LANGUAGES.includes(language)
    ? movePostpositions(tokens)
    : tokens) {
    if (SEPARATOR_ROLES.includes(token.role)) segments.push({ separator: token, tokens: [] });
    else segments.at(-1)?.tokens.push(token);
  }

  const clauses: Clause[] = [];
  for (const segment of segments) {
    const previous = clauses.at(-1);
    if (previous && segment.separator && continuesClause(previous, segment, language)) {
      previous.tokens.push(segment.separator, ...segment.tokens);
    } else {
      clauses.push(segment);
    }
  }
  return clauses;
}
