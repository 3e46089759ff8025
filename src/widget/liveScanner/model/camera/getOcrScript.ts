import type { OcrScript } from '~/shared/services';

/** Each of these recognizers reads Latin letters and digits too. */
const SCRIPTS_BY_CURRENCY: Record<string, OcrScript> = {
  CNH: 'chinese',
  CNY: 'chinese',
  HKD: 'chinese',
  MOP: 'chinese',
  TWD: 'chinese',
  JPY: 'japanese',
  KPW: 'korean',
  KRW: 'korean',
  INR: 'devanagari',
  NPR: 'devanagari',
};

export function getOcrScript(currencyCode: string): OcrScript {
  return SCRIPTS_BY_CURRENCY[currencyCode] ?? 'latin';
}
