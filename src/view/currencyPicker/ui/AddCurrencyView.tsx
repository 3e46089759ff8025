import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@core/money/formatAmount';
import { MIN_FAVORITE_COUNT, useFavorites, useUpdateFavorites } from '~/entity/currency';
import { useCurrentAmount, useQuoteLookup } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { showToast } from '~/shared/ui';

import { CurrencyListScreen } from './CurrencyListScreen';
import { CurrencyOption } from './CurrencyOption';

export function AddCurrencyView(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const favorites = useFavorites();
  const updateFavorites = useUpdateFavorites();
  const { amount, currencyCode } = useCurrentAmount();
  const getQuote = useQuoteLookup();

  function formatPreview(code: string): string | undefined {
    const quote = getQuote({ from: currencyCode, to: code });
    return quote ? formatAmount(amount.times(quote.marketRate), code, locale) : undefined;
  }

  function toggleFavorite(code: string): void {
    if (!favorites.includes(code)) {
      updateFavorites((codes) => [...codes, code]);
    } else if (favorites.length > MIN_FAVORITE_COUNT) {
      updateFavorites((codes) => codes.filter((other) => other !== code));
    } else {
      showToast({ message: t('currency.keepTwo'), isError: true });
    }
  }

  return (
    <CurrencyListScreen
      title={t('currency.add')}
      renderOption={(code) => (
        <CurrencyOption
          code={code}
          role="checkbox"
          isSelected={favorites.includes(code)}
          amountText={formatPreview(code)}
          onPress={() => toggleFavorite(code)}
        />
      )}
    />
  );
}
