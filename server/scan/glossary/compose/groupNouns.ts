import type { AppLanguage } from '@core/languages';

import type { NounPhrase } from './NounPhrase';
import { type GlossaryEntry, isNounRole, type NounRole } from '../lexicon/GlossaryEntry';

/** A part binds to the adjacent noun; an ingredient only through a filler: "jamón de pato". */
function bindsToPreviousNoun(role: NounRole, precedingEntries: GlossaryEntry[]): boolean {
  if (role !== 'part' && role !== 'ingredient') return false;
  if (precedingEntries.length === 0) return role === 'part';
  const roles = precedingEntries.map((entry) => entry.role);
  return roles.includes('filler') && !roles.includes(role === 'part' ? 'conjunction' : 'modifier');
}

/** Gives each noun of the head-final `entries` its modifiers, and each part its ingredient. */
export function groupNouns(
  entries: GlossaryEntry[],
  isVerbFinal: boolean,
  targetLanguage: AppLanguage
): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let pendingEntries: GlossaryEntry[] = [];
  const listPendingModifiers = (): string[] =>
    pendingEntries
      .filter((entry) => entry.role === 'modifier')
      .map((entry) => entry.translations[targetLanguage]);

  for (const entry of entries) {
    const { role, translations, description } = entry;
    const previous = phrases.at(-1);
    if (role === 'modifier' && isVerbFinal && previous) {
      previous.modifiers.push(translations[targetLanguage]);
    } else if (isNounRole(role)) {
      const hasSource = previous?.role !== 'dish' && bindsToPreviousNoun(role, pendingEntries);
      const source = hasSource ? phrases.pop() : undefined;
      phrases.push({
        noun: translations[targetLanguage],
        role,
        modifiers: [...(source?.modifiers ?? []), ...listPendingModifiers()],
        sources: source ? [{ ...source, modifiers: [] }] : [],
        additions: [],
        isNamedDish: description !== undefined,
      });
      pendingEntries = [];
    } else {
      pendingEntries.push(entry);
    }
  }
  phrases.at(-1)?.modifiers.push(...listPendingModifiers());
  return phrases;
}
