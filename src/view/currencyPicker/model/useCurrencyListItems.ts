import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '@core/currency/catalog';
import { POPULAR_CURRENCY_CODES } from '@core/currency/popularCurrencies';
import { searchCurrencies } from '@core/currency/searchCurrencies';
import { flattenSections, type SectionRow } from '~/shared/lib/flattenSections';

const ALL_CODES = CURRENCIES.map(({ code }) => code);

export function useCurrencyListItems(query: string): SectionRow<string>[] {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    if (query.trim() !== '') {
      return flattenSections([
        { title: t('currency.results'), values: searchCurrencies(query, i18n.language) },
      ]);
    }
    return flattenSections([
      { title: t('currency.popular'), values: POPULAR_CURRENCY_CODES },
      { title: t('currency.all'), values: ALL_CODES },
    ]);
  }, [query, t, i18n.language]);
}
