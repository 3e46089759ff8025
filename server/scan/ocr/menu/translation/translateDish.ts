import type { ScanResponseItem } from '@core/api/scan';
import type { AppLanguage } from '@core/languages';

import { findEnglishName } from './findEnglishName';
import type { SourceLanguage } from '../../../glossary/sourceLanguages';
import { translateLabel } from '../../../glossary/translateLabel';
import { cleanLabel } from '../cleanLabel';
import type { MenuLine } from '../MenuEntry';

/** Descriptions get no second pass, so only a clean first reading is shown. */
const MIN_DESCRIPTION_CONFIDENCE = 0.93;

export interface LanguagePair {
  source?: SourceLanguage;
  target: AppLanguage;
}

type Translation = ReturnType<typeof translateLabel>;

export function translateText(text: string, { source, target }: LanguagePair): Translation {
  const translation = source ? translateLabel(text, source, target) : null;
  return translation ?? (source === target ? { name: text, isPartial: false } : null);
}

/** A description with an unknown word is omitted, because a partial list of ingredients misleads. */
function translateDescription(details: MenuLine[], languages: LanguagePair): string | undefined {
  if (details.length === 0 || details.some((line) => line.confidence < MIN_DESCRIPTION_CONFIDENCE))
    return undefined;
  const translation = translateText(
    details
      .map((line) => line.text.trim())
      .join(' ')
      .replace(/[,，](?=\p{L})/gu, ', '),
    languages
  );
  return translation?.isPartial ? undefined : translation?.name;
}

/** Translates with the glossary, and through the menu's own English where the glossary falls short. */
export function translateDish(
  label: string,
  details: MenuLine[],
  languages: LanguagePair
): Pick<ScanResponseItem, 'label' | 'translatedLabel' | 'isPartialTranslation' | 'description'> {
  const englishName = findEnglishName(label, details, languages.source);
  const direct = translateText(cleanLabel(label.replace(englishName ?? '', '')), languages);
  const isComplete = label !== '' && direct && !direct.isPartial;
  const indirect =
    englishName && !isComplete ? translateText(englishName, { ...languages, source: 'en' }) : null;
  const translation = indirect ?? direct;
  const legibleLabel = label || (englishName ?? '');
  return {
    label: legibleLabel,
    translatedLabel: translation && translation.name !== legibleLabel ? translation.name : null,
    isPartialTranslation: translation?.isPartial,
    description: translateDescription(englishName ? [] : details, languages) ?? direct?.description,
  };
}
