import type { Match } from './Match';
import type { FoldedLabel } from '../lexicon/foldLabel';
import { CONNECTOR_ROLES } from '../lexicon/GlossaryEntry';
import {
  coversWholeWords,
  getScript,
  isCharacterBoundary,
  isWordBoundary,
  splitWords,
} from '../lexicon/spans';

/** Rejects a match that spells a term only by cutting the printed words at an unlikely index. */
export function isPlausibleMatch(text: FoldedLabel, match: Match): boolean {
  const { start, end, entry } = match;
  if (!isCharacterBoundary(text, end)) return false;
  const script = getScript(text, start);
  if (coversWholeWords(text, match) || end - start >= script.minFragmentLength) return true;

  // "mi trung" is not "mit rung".
  if (!script.lettersPerWord && splitWords(text, start, end).length > 1) return false;
  if (end - start >= script.minCompoundPartLength) return true;
  // A short connector may join two words that lost their spaces: "Zuppadipesce".
  return (
    CONNECTOR_ROLES.includes(entry.role) &&
    !isWordBoundary(text, start) &&
    !isWordBoundary(text, end)
  );
}
