import Big from 'big.js';

import { formatAmount } from '@core/money/formatAmount';
import { useSettings } from '~/entity/settings';
import { useQuote } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';

const JAPANESE_MENU = {
  currencyCode: 'JPY',
  prices: { 醤油ラーメン: 980, 鶏の唐揚げ: 650, 焼き餃子: 480 },
};
const ITALIAN_MENU = {
  currencyCode: 'EUR',
  prices: { Carbonara: 12, Bruschetta: 6.5, Tiramisù: 7 },
};

/** Returns the illustration's foreign dishes, priced in the home currency once there is a rate. */
export function useSampleDishes(): { name: string; price: string }[] {
  const locale = useLocale();
  const { homeCurrency } = useSettings();
  const menu = homeCurrency === JAPANESE_MENU.currencyCode ? ITALIAN_MENU : JAPANESE_MENU;
  const quote = useQuote({ from: menu.currencyCode, to: homeCurrency });

  const rate = quote?.marketRate ?? new Big(1);
  const currencyCode = quote ? homeCurrency : menu.currencyCode;
  return Object.entries(menu.prices).map(([name, amount]) => ({
    name,
    price: formatAmount(rate.times(amount), currencyCode, locale),
  }));
}
