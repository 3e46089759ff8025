import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { saveConversion, type NewConversion } from '~/entity/conversion';
import { useSettings } from '~/entity/settings';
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
  const { base, status, quotesByCode } = useConvertState();
  const { homeCurrency } = useSettings();
  const { mutate } = useStorageMutation((services, conversion: NewConversion) =>
    saveConversion(services, conversion, homeCurrency)
  );

  const { currencyCode: from, amount, expression = null } = base;
  const quotes = Object.values(quotesByCode).filter(({ pair }) => pair.to !== from);

  function confirmSave(): void {
    playHaptic();
    showToast({ message: t('common.savedToHistory') });
  }

  function saveToHistory(): void {
    Keyboard.dismiss();
    mutate({ from, amount, expression, quotes }, { onSuccess: confirmSave });
  }

  return { canSave: status === 'valid' && quotes.length > 0 && !amount.eq(0), saveToHistory };
}
