import Big from 'big.js';
import { mapValues } from 'es-toolkit';

import type { ScanRequest, ScanResponse } from '@core/api/scan';
import { currencyCodeSchema } from '@core/currency/catalog';
import { createScan, createScanItem, type Scan } from '~/entity/scan';

import type { PendingPhoto } from './pendingPhoto';

export function createPhotoScan(
  { scanId, uri, aspectRatio }: PendingPhoto,
  { targetCurrency, language }: ScanRequest,
  response: ScanResponse
): Scan {
  const { kind, items, totals, sourceLanguage = null, translationLanguage = null } = response;
  const sourceCurrency = currencyCodeSchema.safeParse(response.sourceCurrency).data;
  const productName = kind === 'tag' ? items[0]?.label : undefined;
  return createScan({
    id: scanId,
    kind,
    mode: 'ai',
    title: productName || null,
    pair: { from: sourceCurrency ?? targetCurrency, to: targetCurrency },
    isCurrencyUnknown: sourceCurrency === undefined,
    photo: { uri, aspectRatio, isTemporary: true },
    sourceLanguage,
    requestedLanguage: language,
    translationLanguage,
    items: items.map((item) => createScanItem({ ...item, amount: new Big(item.amount) })),
    totals: mapValues(totals, (amount) => (amount === null ? null : new Big(amount))),
  });
}
