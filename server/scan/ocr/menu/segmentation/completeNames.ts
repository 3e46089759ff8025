import { compact, uniq } from 'es-toolkit';

import { extendName } from './extendName';
import { findUndetectedName } from './findUndetectedName';
import type { MenuEntry, MenuPage } from '../MenuEntry';

/** The detector misses lines and single letters of Hangul and Thai. Adds them from the ink. */
export function completeNames(page: MenuPage, entries: MenuEntry[]): MenuEntry[] {
  const names = uniq(compact(entries.map((entry) => entry.name)));
  const prices = entries.map((entry) => entry.price);
  const extendedNames = new Map(names.map((name) => [name, extendName(page, name, names, prices)]));
  return entries.map((entry) => ({
    ...entry,
    name: entry.name ? extendedNames.get(entry.name) : findUndetectedName(page, entry.price),
  }));
}
