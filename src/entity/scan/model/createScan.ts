import { createId } from '~/shared/lib/createId';

import type { Scan, ScanItem } from './Scan';

export function createScanItem(
  fields: Pick<ScanItem, 'label' | 'amount'> & Partial<ScanItem>
): ScanItem {
  return {
    id: createId(),
    translatedLabel: null,
    isPartialTranslation: false,
    description: null,
    section: null,
    translatedSection: null,
    orderQuantity: 0,
    labelBoundingBox: null,
    priceBoundingBox: null,
    ...fields,
  };
}

export function createScan(
  fields: Pick<Scan, 'kind' | 'mode' | 'pair' | 'items'> & Partial<Scan>
): Scan {
  return {
    id: createId(),
    createdAt: new Date(),
    title: null,
    isCurrencyUnknown: false,
    isInThousands: false,
    photo: null,
    sourceLanguage: null,
    requestedLanguage: null,
    translationLanguage: null,
    totals: { subtotal: null, tax: null, tip: null, total: null },
    ...fields,
  };
}
