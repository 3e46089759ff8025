import { MAX_WIDGET_PAIR_COUNT } from './widgetCatalog';
import { parsePairCode, type CurrencyPair } from '../currency/currencyPair';
import { orientRate } from '../money/formatRate';
import { getMarketRate, type BaseRates } from '../money/getMarketRate';

interface PairSettings {
  widgetPairs: string[] | null;
  homeCurrency: string;
}

/** Returns the user's pairs, or by default each favourite against the home currency. */
export function resolveWidgetPairs(
  { widgetPairs, homeCurrency }: PairSettings,
  favorites: string[],
  rates: BaseRates = {}
): CurrencyPair[] {
  if (widgetPairs) return widgetPairs.map(parsePairCode);

  return favorites
    .filter((code) => code !== homeCurrency)
    .slice(0, MAX_WIDGET_PAIR_COUNT)
    .map((code) => {
      const pair = { from: code, to: homeCurrency };
      const rate = getMarketRate(rates, pair);
      return rate ? orientRate(pair, rate).pair : pair;
    });
}
