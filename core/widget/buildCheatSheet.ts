import Big from 'big.js';
import { range } from 'es-toolkit';

import { WIDGETS } from './widgetCatalog';
import type { CheatSheet } from './widgetSnapshot';
import { formatAmount, formatTypedAmount } from '../money/formatAmount';
import type { Quote } from '../money/quote';

const BASE_AMOUNTS = [1, 5, 10, 20, 50, 100];

export function buildCheatSheet({ pair, marketRate }: Quote, locale: string): CheatSheet {
  const pages = range(WIDGETS.cheatSheet.pageCount).map((pageIndex) =>
    BASE_AMOUNTS.map((baseAmount) => {
      const amount = new Big(baseAmount).times(10 ** pageIndex);
      return {
        sourceText: formatTypedAmount(amount.toFixed(), pair.from, locale),
        targetText: formatAmount(amount.times(marketRate), pair.to, locale),
      };
    })
  );
  return { ...pair, pages };
}
