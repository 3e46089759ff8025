import Big from 'big.js';
import dayjs from 'dayjs';

import { parsePairCode } from '@core/currency/currencyPair';
import { buildWidgetSnapshot } from '@core/widget/buildWidgetSnapshot';
import { describeUpdate } from '~/feature/widgetSnapshot/model/describeUpdate';
import { getWidgetTexts } from '~/feature/widgetSnapshot/model/getWidgetTexts';

export const NOW = new Date('2027-01-08T10:00');

const FETCHED_AT = new Date('2027-01-08T09:37').toISOString();
const RATES = {
  USD: 1,
  EUR: 0.92,
  GBP: 0.79,
  JPY: 151.3,
  THB: 34.2,
  CHF: 0.88,
  MXN: 17.1,
  INR: 83.2,
  KWD: 0.307,
  IDR: 15_650,
  IRR: 1_050_000,
  VND: 25_400,
  XOF: 603.5,
};
const PAIR_CODES = ['EURUSD', 'USDJPY', 'GBPUSD', 'USDTHB', 'CHFUSD', 'USDMXN', 'USDINR', 'USDXOF'];
const HISTORY_DAY_COUNT = 30;

export const TEST_RATES = { base: 'USD', rates: RATES, rateDates: {}, fetchedAt: FETCHED_AT };

/** A wavy series up to yesterday. `rate` is 0.31% above its last point, or 0.12% below. */
function createHistory(rate, isRising) {
  const previousRate = rate / (isRising ? 1.0031 : 0.9988);
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const age = HISTORY_DAY_COUNT - 1 - index;
    const deviation =
      Math.sin(age / 2) * 0.005 + Math.sin(age * 2) * 0.0015 + age * (isRising ? -0.001 : 0.001);
    const date = dayjs(NOW)
      .subtract(age + 1, 'day')
      .format('YYYY-MM-DD');
    return { date, rate: previousRate * (1 + deviation) };
  });
}

export function createTestRule(pairCode, { feePct = '0', flatFee = '0' }) {
  return {
    ...parsePairCode(pairCode),
    id: pairCode,
    name: null,
    fixedRate: null,
    isFixedRateInverted: false,
    feePct: new Big(feePct),
    flatFee: new Big(flatFee),
    isActive: true,
    activatedAt: NOW,
  };
}

/** Builds a Pro user's snapshot in i18next's current language, with rates from 9:37 on the day of NOW. */
export function createTestSnapshot({
  pairCodes = PAIR_CODES,
  locale = 'en-US',
  isPro = true,
  expiresAt = null,
  hasHistory = true,
  changedRates = {},
  ...overrides
} = {}) {
  const pairs = pairCodes.map(parsePairCode).map(({ from, to }, index) => ({
    from,
    to,
    history: hasHistory ? createHistory(RATES[to] / RATES[from], index % 2 === 0) : [],
  }));
  return buildWidgetSnapshot({
    rates: { ...TEST_RATES, rates: { ...RATES, ...changedRates } },
    pairs,
    homeCurrency: 'USD',
    rules: [],
    entitlement: { isPro, expiresAt },
    locale,
    update: describeUpdate(FETCHED_AT, locale),
    texts: getWidgetTexts(),
    ...overrides,
  });
}
