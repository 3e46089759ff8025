import { COVERAGE_WEIGHT } from './recognitionSettings';
import { scoreRecognition } from '../../../glossary/scoreRecognition';
import type { SourceLanguage } from '../../../glossary/sourceLanguages';
import type { RecognizedText } from '../../OcrPage';

/** Returns how plausible `reading` is as a dish name in `language`, from 0 to 1. */
export function scoreReading(
  { text, confidence }: RecognizedText,
  language?: SourceLanguage
): number {
  const coverage = language ? scoreRecognition(text, language) : 0;
  return COVERAGE_WEIGHT * coverage + (1 - COVERAGE_WEIGHT) * confidence;
}
