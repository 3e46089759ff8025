import { PRICE_ROLES, ROLE_KEYWORDS, type PriceRole } from './roleKeywords';
import { createKeywordPattern } from '../../text/createKeywordPattern';
import { foldText } from '../../text/foldText';

const rolePatterns = PRICE_ROLES.map((role) => ({
  role,
  pattern: createKeywordPattern(ROLE_KEYWORDS[role].flatMap((list) => list.split(', '))),
}));

export function findPriceRole(caption: string): PriceRole | undefined {
  const text = foldText(caption);
  return rolePatterns.find(({ pattern }) => pattern.test(text))?.role;
}
