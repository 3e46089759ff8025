import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { getCurrencyName } from '@core/currency/currencyNames';
import { getCurrencyAffixes } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { DecimalInput, Text, useFittedText } from '~/shared/ui';

import { setFieldText } from '../../model/fieldActions';

const PLACEHOLDER = '0';

interface AmountFieldProps {
  code: string;
  text: string;
  onFocus(): void;
  onBlur(): void;
}

/** Takes the focus when it mounts, with all of `text` selected. */
export function AmountField({ code, text, onFocus, onBlur }: AmountFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const { prefix, suffix } = getCurrencyAffixes(code, locale);
  const { naturalWidth, fontSize, onLayout } = useFittedText(
    prefix + (text || PLACEHOLDER) + suffix,
    'amount'
  );

  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  // `selectTextOnFocus` does not run for `autoFocus` on iOS, and on Android it runs again when the
  // first digit resizes the field. The selection is released so that the user can move the caret.
  function handleFocus(): void {
    setSelection({ start: 0, end: text.length });
    requestAnimationFrame(() => setSelection(undefined));
    onFocus();
  }

  return (
    <View
      className="max-w-full flex-row items-center"
      style={{ width: naturalWidth }}
      onLayout={onLayout}>
      <Text aria-hidden variant="amount" color="primary" style={{ fontSize }}>
        {prefix}
      </Text>
      <DecimalInput
        ref={inputRef}
        autoFocus
        aria-label={t('convert.amountField', { name: getCurrencyName(code, i18n.language) })}
        variant="amount"
        color="primary"
        className="flex-1"
        style={{ fontSize, fontVariant: ['tabular-nums'], textAlign: prefix ? 'left' : 'right' }}
        placeholder={PLACEHOLDER}
        value={text}
        selection={selection}
        onChangeText={(editedText) => setFieldText(code, editedText, locale)}
        onFocus={handleFocus}
        onBlur={onBlur}
      />
      <Text aria-hidden variant="amount" color="primary" style={{ fontSize }}>
        {suffix}
      </Text>
    </View>
  );
}
