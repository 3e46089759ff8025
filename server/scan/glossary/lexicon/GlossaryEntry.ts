import type { AppLanguage } from '@core/languages';

const NOUN_ROLES = [
  'dish', // Heads a name: soup.
  'ingredient',
  'part', // Binds to one ingredient: breast, sauce.
  'side', // Follows a dish after "with": French fries.
  'condiment', // Follows a dish or an ingredient after "with": mayonnaise.
] as const;

export type NounRole = (typeof NOUN_ROLES)[number];

/** How an entry combines with its neighbours. */
export const ROLES = [
  ...NOUN_ROLES,
  'modifier', // Describes the nearest noun: grilled.
  'style', // Describes the whole dish: homemade, iced.
  'note', // Goes in parentheses: large.
  'unit', // A note that needs a number before it: pieces.
  'conjunction',
  'preposition',
  'filler', // Has no translation: of, the.
] as const;

export const CONNECTOR_ROLES: GlossaryEntry['role'][] = ['conjunction', 'preposition', 'filler'];

export interface GlossaryEntry {
  role: (typeof ROLES)[number];
  translations: Record<AppLanguage, string>;
  /** Only named dishes have one. */
  description?: string;
}

/** One way in which menus print `entry`. */
export interface Spelling {
  text: string;
  entry: GlossaryEntry;
  /** A derived form or a translation, which yields to a listed spelling with the same letters. */
  isFallback?: boolean;
}

export function isNounRole(role: string): role is NounRole {
  return NOUN_ROLES.some((nounRole) => nounRole === role);
}
