import { foldLabel } from './lexicon/foldLabel';
import type { MatchKind } from './match/Match';
import { matchTerms } from './match/matchTerms';
import type { SourceLanguage } from './sourceLanguages';

const WEIGHT_BY_KIND: Record<MatchKind, number> = {
  exact: 1,
  inflected: 0.8,
  corrected: 0.6,
  borrowed: 0.5,
};

/** Returns the share of the letters of `text`, 0 to 1, that are terms of `sourceLanguage`. */
export function scoreRecognition(text: string, sourceLanguage: SourceLanguage): number {
  const foldedLabel = foldLabel(text);
  const weightedLength = matchTerms(foldedLabel, sourceLanguage).reduce(
    (sum, match) => sum + (match.end - match.start) * WEIGHT_BY_KIND[match.kind],
    0
  );
  return weightedLength / Math.max(foldedLabel.key.length, 1);
}
