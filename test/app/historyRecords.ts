import Big from 'big.js';

import { buildQuote } from '@core/money/buildQuote';
import { saveConversion } from '~/entity/conversion';
import { getCustomRules } from '~/entity/customRule';
import { getRateSnapshot } from '~/entity/rate';
import { createScan, createScanItem, saveScan } from '~/entity/scan';

function getQuote({ database }, from, to) {
  return buildQuote({ from, to }, getRateSnapshot(database), getCustomRules(database));
}

/** Saves the conversion of `amount` EUR to USD and JPY. */
export function saveEuroConversion(services, amount) {
  const quotes = [getQuote(services, 'EUR', 'JPY'), getQuote(services, 'EUR', 'USD')];
  saveConversion(
    services,
    { from: 'EUR', amount: new Big(amount), expression: null, quotes },
    'USD'
  );
}

/** Saves a receipt titled "Dinner" with a photo, one item and a total of 40 EUR. */
export function saveDinnerReceipt(services) {
  const scan = {
    ...createScan({
      kind: 'receipt',
      mode: 'ai',
      pair: { from: 'EUR', to: 'USD' },
      items: [createScanItem({ label: 'Paella', amount: new Big(40) })],
    }),
    title: 'Dinner',
    photo: { uri: 'file:///cache/dinner.jpg', aspectRatio: 0.75, isTemporary: true },
    totals: { subtotal: null, tax: null, tip: null, total: new Big(40) },
  };
  return saveScan(services, { scan, quote: getQuote(services, 'EUR', 'USD') });
}
