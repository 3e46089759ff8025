import type Big from 'big.js';

import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';

import { useLineContext } from './LineContext';

interface PriceTexts {
  /** The converted price, or the printed one when there is nothing to convert it to. */
  price: string;
  /** The printed price; `null` when `price` already shows it. */
  originalPrice: string | null;
}

export function usePriceFormatter(): (amount: Big) => PriceTexts {
  const locale = useLocale();
  const { pair, quote } = useLineContext();
  const { from, to } = pair;

  return function formatPrices(amount) {
    const originalPrice = formatAmount(amount, from, locale);
    if (!quote || from === to) return { price: originalPrice, originalPrice: null };
    return { price: formatAmount(amount.times(quote.marketRate), to, locale), originalPrice };
  };
}
