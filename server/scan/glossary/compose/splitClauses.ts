import type { Token } from '../match/tokenizeLabel';

export interface Clause {
  /** The preposition, conjunction, punctuation or quantity before the clause. */
  separator?: Token;
  tokens: Token[];
}

const SEPARATOR_ROLES: Token['role'][] = ['preposition', 'conjunction', 'punctuation', 'quantity'];
const NOUN_ROLES: Token['role'][] = ['dish', 'ingredient', 'part', 'unknown'];

function hasRole(clause: Clause, roles: Token['role'][]): boolean {
  return clause.tokens.some((token) => roles.includes(token.role));
}

/** "Ham and cheese sandwich" is one dish, and so is "pollo al vapor", whose second half has no noun. */
function continuesClause(previous: Clause, next: Clause): boolean {
  if (next.separator?.role === 'preposition') {
    const isNegated = next.separator.entry?.translations.en === 'without';
    return !isNegated && hasRole(next, ['modifier', 'note']) && !hasRole(next, NOUN_ROLES);
  }
  return (
    next.separator?.entry?.translations.en === 'and' &&
    previous.tokens.at(-1)?.role === 'ingredient' &&
    next.tokens[0]?.role === 'ingredient' &&
    hasRole(previous, ['dish']) !== hasRole(next, ['dish'])
  );
}

/** Splits a label into the clauses that keep their printed order in every target language. */
export function splitClauses(tokens: Token[]): Clause[] {
  const segments: Clause[] = [{ tokens: [] }];
  for (const token of tokens) {
    if (SEPARATOR_ROLES.includes(token.role)) segments.push({ separator: token, tokens: [] });
    else if (token.role !== 'filler') segments.at(-1)?.tokens.push(token);
  }

  const clauses: Clause[] = [];
  for (const segment of segments) {
    const previous = clauses.at(-1);
    if (previous && continuesClause(previous, segment)) previous.tokens.push(...segment.tokens);
    else clauses.push(segment);
  }
  return clauses;
}
