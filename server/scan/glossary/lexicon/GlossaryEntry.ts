import type { AppLanguage } from '@core/languages';

/**
 * How an entry combines with its neighbours. A `dish` heads a name (soup); a `part` binds to one
 * ingredient (breast, sauce); a `note` goes in parentheses (large); a `filler` is dropped (of, the).
 */
export const ROLES = [
  'dish',
  'ingredient',
  'part',
  'modifier',
  'note',
  'conjunction',
  'preposition',
  'filler',
] as const;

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
}
