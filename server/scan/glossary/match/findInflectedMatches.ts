import { findUnambiguousEntry } from './findUnambiguousEntry';
import type { Match } from './Match';
import type { Lexicon } from '../lexicon/buildLexicon';
import type { FoldedLabel } from '../lexicon/foldLabel';
import { isInflectedLanguage, stemWord } from '../lexicon/morphology';
import { splitWords } from '../lexicon/spans';

const MAX_PHRASE_WORD_COUNT = 4;
/** A shorter text has no ending, and stems ignore spaces and marks: "a lo" is not "aloe". */
const MIN_INFLECTED_LENGTH = 4;

/** Finds the phrases of `text` that differ from a term only in number, gender or case. */
export function findInflectedMatches(text: FoldedLabel, lexicon: Lexicon): Match[] {
  if (!isInflectedLanguage(lexicon.language)) return [];
  const words = splitWords(text).map(({ start, end }) => ({
    start,
    end,
    stem: stemWord(text.key.slice(start, end), lexicon.language),
  }));
  const matches: Match[] = [];
  words.forEach(({ start }, wordIndex) => {
    let phraseStem = '';
    for (const { end, stem } of words.slice(wordIndex, wordIndex + MAX_PHRASE_WORD_COUNT)) {
      phraseStem += stem;
      const entry = findUnambiguousEntry(lexicon.entriesByStem.get(phraseStem) ?? []);
      if (entry && end - start >= MIN_INFLECTED_LENGTH)
        matches.push({ start, end, entry, kind: 'inflected' });
    }
  });
  return matches;
}
