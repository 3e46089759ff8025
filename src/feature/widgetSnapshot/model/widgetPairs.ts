import type { CurrencyPair } from '@core/currency/currencyPair';
import { resolveWidgetPairs } from '@core/widget/resolveWidgetPairs';
import { getFavorites, useFavorites } from '~/entity/currency';
import { getRateSnapshot, useRateSnapshot } from '~/entity/rate';
import { getSettings, useSettings } from '~/entity/settings';
import type { AppDatabase } from '~/shared/database';

export function getWidgetPairs(database: AppDatabase): CurrencyPair[] {
  return resolveWidgetPairs(
    getSettings(database),
    getFavorites(database),
    getRateSnapshot(database)?.rates
  );
}

export function useWidgetPairs(): CurrencyPair[] {
  return resolveWidgetPairs(useSettings(), useFavorites(), useRateSnapshot()?.rates);
}
