import type Big from 'big.js';

import type { BoundingBox, ScanKind, ScanResponseTotals } from '@core/api/scan';
import type { CurrencyPair } from '@core/currency/currencyPair';
import type { Quote } from '@core/money/quote';

export interface ScanItem {
  id: string;
  /** Empty when the name could not be read. */
  label: string;
  translatedLabel: string | null;
  isPartialTranslation: boolean;
  description: string | null;
  section: string | null;
  translatedSection: string | null;
  /** The line total in the source currency; negative for a discount. */
  amount: Big;
  orderQuantity: number;
  labelBoundingBox: BoundingBox | null;
  priceBoundingBox: BoundingBox | null;
}

export type TotalName = keyof ScanResponseTotals;

export interface ScanPhoto {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** True for a cache file, false for a file of the photo store. */
  isTemporary: boolean;
}

export interface Scan {
  id: string;
  createdAt: Date;
  kind: ScanKind;
  mode: 'ai' | 'live';
  title: string | null;
  pair: CurrencyPair;
  /** True until the user confirms a source currency that the photo gave no evidence of. */
  isCurrencyUnknown: boolean;
  /** True when the item amounts are the printed ones multiplied by `THOUSANDS_FACTOR`. */
  isInThousands: boolean;
  /** `null` for a Live scan, and when the stored file is missing. */
  photo: ScanPhoto | null;
  sourceLanguage: string | null;
  requestedLanguage: string | null;
  /** Differs from `requestedLanguage` when the backend fell back to English. */
  translationLanguage: string | null;
  items: ScanItem[];
  totals: Record<TotalName, Big | null>;
}

export interface QuotedScan {
  scan: Scan;
  /** `null` when the scan's pair has no rate. */
  quote: Quote | null;
}
