import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getCurrencyName } from '@core/currency/currencyNames';
import { Flag } from '~/entity/currency';
import { useIsNarrowWindow } from '~/shared/lib/useIsNarrowWindow';
import { AmountText, Icon, Text } from '~/shared/ui';

interface CurrencyOptionProps {
  code: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Omitted in a narrow window, where the name needs the width. */
  amountText?: string;
  onPress(): void;
}

export function CurrencyOption({
  code,
  role,
  isSelected,
  amountText,
  onPress,
}: CurrencyOptionProps): ReactNode {
  const { i18n } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-surface-subtle">
      <Flag code={code} />
      <View className="flex-1">
        <Text variant="body-strong" numberOfLines={1}>
          {code}
        </Text>
        <Text variant="caption" color="foreground-secondary" numberOfLines={2}>
          {getCurrencyName(code, i18n.language)}
        </Text>
      </View>
      {amountText !== undefined && !isNarrow && (
        <View className="max-w-[38%]">
          <AmountText variant="caption" color="foreground-secondary">
            {amountText}
          </AmountText>
        </View>
      )}
      {isSelected && <Icon name="checkmark-circle" size={26} color="primary" />}
      {!isSelected && role === 'checkbox' && (
        <Icon name="add-circle-outline" size={26} color="foreground-secondary" />
      )}
    </Pressable>
  );
}
