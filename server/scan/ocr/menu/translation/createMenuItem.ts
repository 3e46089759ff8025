import type { ScanResponseItem } from '@core/api/scan';

import { type LanguagePair, translateDish, translateText } from './translateDish';
import type { MenuEntry, MenuLine } from '../MenuEntry';

/** `cleanLabel` removes these from the end of a line. */
const TRAILING_CONNECTOR_PATTERN = / ?[/&,]$/;

function joinNameLines({ name, continuation }: MenuEntry, labels: Map<MenuLine, string>): string {
  const firstLine = (name && labels.get(name)) ?? '';
  const secondLine = continuation && labels.get(continuation);
  if (!firstLine || !secondLine) return firstLine;
  const connector = name?.text.match(TRAILING_CONNECTOR_PATTERN)?.[0] ?? '';
  return `${firstLine}${connector} ${secondLine}`;
}

function appendSize(name: string, size?: string): string {
  return name && size ? `${name} (${size})` : name;
}

/** The app cannot mark a heading as partly translated, so such a translation is omitted. */
function translateSection(section: string, languages: LanguagePair): string | undefined {
  const translation = translateText(section, languages);
  return translation?.isPartial || translation?.name === section ? undefined : translation?.name;
}

/** Returns the translated item of `entry`. `labels` holds the text of its name and heading. */
export function createMenuItem(
  entry: MenuEntry,
  labels: Map<MenuLine, string>,
  languages: LanguagePair
): ScanResponseItem {
  const { price, size, heading, details } = entry;
  const nameText = joinNameLines(entry, labels);
  const section = (heading && labels.get(heading)) || undefined;
  const { label, translatedLabel, ...translation } = translateDish(nameText, details, languages);
  const translatedSize = size && (translateText(size, languages)?.name ?? size);
  return {
    ...translation,
    label: appendSize(label, size),
    translatedLabel: translatedLabel && appendSize(translatedLabel, translatedSize),
    amount: price.amount.toNumber(),
    section,
    translatedSection: section && translateSection(section, languages),
  };
}
