import type { TFunction } from 'i18next';

import type { Scan, ScanItem } from '~/entity/scan';
import { flattenSections, type SectionRow } from '~/shared/lib/flattenSections';

import { getDistinctTranslation } from './getDistinctTranslation';
import { joinCaption } from './joinCaption';

interface ItemSection {
  title: string;
  values: ScanItem[];
}

function getHeading(
  { section, translatedSection }: ScanItem,
  isTranslated: boolean
): string | null {
  if (!section || !isTranslated) return section;
  return joinCaption(getDistinctTranslation(section, translatedSection), section);
}

/** Groups consecutive dishes under their heading, in printed order. */
function groupDishes(items: ScanItem[], isTranslated: boolean, t: TFunction): ItemSection[] {
  const defaultTitle = items.some((item) => item.section)
    ? t('result.otherDishes')
    : t('result.dishCount', { count: items.length });
  const sections: ItemSection[] = [];
  for (const item of items) {
    const title = getHeading(item, isTranslated) || defaultTitle;
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.values.push(item);
    else sections.push({ title, values: [item] });
  }
  return sections;
}

/** Returns the list rows of a scan. A tag's first price is not among them: it leads the screen. */
export function getItemRows(
  { kind, items }: Scan,
  isTranslated: boolean,
  t: TFunction
): SectionRow<ScanItem>[] {
  switch (kind) {
    case 'tag':
      return flattenSections([{ title: t('result.otherPrices'), values: items.slice(1) }]);
    case 'receipt':
      return flattenSections([
        { title: t('result.itemCount', { count: items.length }), values: items },
      ]);
    case 'menu':
      return flattenSections(groupDishes(items, isTranslated, t));
  }
}
