import Big from 'big.js';

import type { CheatSheet } from './widgetSnapshot';
import { formatAmount, formatTypedAmount } from '../money/formatAmount';
import type { Quote } from '../money/quote';

const BASE_AMOUNTS = [1, 5, 10, 20, 50, 100];
const MULTIPLIERS = [1, 10, 100, 1000, 10_000];

export function buildCheatSheet({ pair, marketRate }: Quote, locale: string): CheatSheet {
  const pages = MULTIPLIERS.map((multiplier) =>
    BASE_AMOUNTS.map((baseAmount) => {
      const amount = new Big(baseAmount).times(multiplier);
      return {
        sourceText: formatTypedAmount(amount.toFixed(), pair.from, locale),
        targetText: formatAmount(amount.times(marketRate), pair.to, locale),
      };
    })
  );
  return { ...pair, pages };
}
