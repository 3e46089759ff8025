import { scoreRecognition } from '../../../glossary/scoreRecognition';
import type { SourceLanguage } from '../../../glossary/sourceLanguages';
import { cleanLabel } from '../cleanLabel';
import { isDescription } from '../layout/isDescription';
import type { MenuLine } from '../MenuEntry';

const MIN_ENGLISH_COVERAGE = 0.4;
const AFTER_SLASH = String.raw`(?<=\/)`;
const AFTER_OTHER_SCRIPT = String.raw`(?<=[\u0e00-\u0e7f\u3040-\ud7af])`;
const SECOND_NAME_PATTERN = new RegExp(`(?:${AFTER_SLASH}|${AFTER_OTHER_SCRIPT})[A-Za-z &'-]{5,}$`);

/** Returns the English name that a bilingual menu prints at the end of `label` or below it. */
export function findEnglishName(
  label: string,
  details: MenuLine[],
  sourceLanguage?: SourceLanguage
): string | undefined {
  const linesBelow = details.slice(0, 1).filter((line) => !isDescription(line));
  const texts = [
    ...(label.match(SECOND_NAME_PATTERN) ?? []),
    ...linesBelow.map((line) => line.text),
  ];
  return texts.map(cleanLabel).find((text) => {
    const sourceCoverage = sourceLanguage ? scoreRecognition(text, sourceLanguage) : 0;
    return (
      scoreRecognition(text, 'en') > Math.max(MIN_ENGLISH_COVERAGE, label ? sourceCoverage : 0)
    );
  });
}
