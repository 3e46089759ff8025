import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { saveConversion, type NewConversion } from '~/entity/conversion';
import { useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';
import { useQuoteLookup } from '~/feature/quote';
import { playHaptic } from '~/shared/lib/playHaptic';
import { useStorageMutation } from '~/shared/services';
import { showToast } from '~/shared/ui';

import { useConvertState } from './ConvertStateContext';

interface ConversionSaver {
  canSave: boolean;
  saveToHistory(): void;
}

export function useSaveConversion(): ConversionSaver {
  const { t } = useTranslation();
  const { base, calculator } = useConvertState();
  const { homeCurrency } = useSettings();
  const favorites = useFavorites();
  const getQuote = useQuoteLookup();
  const { mutate } = useStorageMutation((services, conversion: NewConversion) =>
    saveConversion(services, conversion, homeCurrency)
  );

  const { currencyCode: from, amount, expression = null } = base;
  const resultCodes = favorites.filter((code) => code !== from);
  const hasResult = resultCodes.some((to) => getQuote({ from, to }));
  const isValid = !calculator || calculator.status === 'valid';

  function confirmSave(): void {
    playHaptic();
    showToast({ message: t('common.savedToHistory') });
  }

  function saveToHistory(): void {
    Keyboard.dismiss();
    const quotes = resultCodes.flatMap((to) => getQuote({ from, to }) ?? []);
    mutate({ from, amount, expression, quotes }, { onSuccess: confirmSave });
  }

  return { canSave: isValid && hasResult && !amount.eq(0), saveToHistory };
}
