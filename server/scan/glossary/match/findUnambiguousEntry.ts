import type { GlossaryEntry } from '../lexicon/GlossaryEntry';

/** Returns the first of `entries` when they all mean the same: the glossary never guesses. */
export function findUnambiguousEntry(entries: GlossaryEntry[]): GlossaryEntry | undefined {
  const [firstEntry] = entries;
  const isUnambiguous = entries.every(
    (entry) => entry.translations.en === firstEntry?.translations.en
  );
  return isUnambiguous ? firstEntry : undefined;
}
