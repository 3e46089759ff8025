import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_INTEGER_DIGITS } from '@core/money/amountLimits';
import { applyAmountEdit } from '@core/money/applyAmountEdit';

import { useLocale } from '../i18n';
import { TextInput, type TextInputProps } from './TextInput';
import { showToast } from './ToastHost';

/** A number field whose text has no grouping and uses the locale's decimal mark. */
export function DecimalInput({ value = '', onChangeText, ...props }: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();

  function handleChangeText(editedText: string): void {
    const text = applyAmountEdit(value, editedText, locale);
    if (text === null) {
      showToast({
        message: t('common.invalidAmount', { limit: MAX_INTEGER_DIGITS }),
        isError: true,
      });
    } else {
      onChangeText?.(text);
    }
  }

  return (
    <TextInput
      keyboardType="decimal-pad"
      autoCorrect={false}
      value={value}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
