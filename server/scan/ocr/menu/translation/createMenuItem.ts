import type { ScanResponseItem } from '@core/api/scan';

import { type LanguagePair, translateDish, translateText } from './translateDish';
import type { MenuEntry, MenuLine } from '../MenuEntry';

function appendSize(name: string, size?: string): string {
  return name && size ? `${name} (${size})` : name;
}

/** Returns the translated item of `entry`. `labels` holds the text of its name and heading. */
export function createMenuItem(
  { price, name, size, heading, details }: MenuEntry,
  labels: Map<MenuLine, string>,
  languages: LanguagePair
): ScanResponseItem {
  const nameText = (name && labels.get(name)) ?? '';
  const section = (heading && labels.get(heading)) || undefined;
  const { label, translatedLabel, ...translation } = translateDish(nameText, details, languages);
  const translatedSize = size && (translateText(size, languages)?.name ?? size);
  const translatedSection = section && translateText(section, languages)?.name;
  return {
    ...translation,
    label: appendSize(label, size),
    translatedLabel: translatedLabel && appendSize(translatedLabel, translatedSize),
    amount: price.amount.toNumber(),
    section,
    translatedSection: translatedSection === section ? undefined : translatedSection,
  };
}
