import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrencyName } from '@core/currency/currencyNames';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { formatRate } from '@core/money/formatRate';
import { useLocale } from '~/shared/i18n';
import { AmountText, Text } from '~/shared/ui';

interface RateHeadlineProps {
  pair: CurrencyPair;
  rate: Big | undefined;
}

export function RateHeadline({ pair, rate }: RateHeadlineProps): ReactNode {
  const { i18n } = useTranslation();
  const locale = useLocale();
  return (
    <View accessible>
      <Text variant="caption" color="foreground-secondary">
        1 {getCurrencyName(pair.from, i18n.language)}
      </Text>
      <View className="flex-row items-baseline gap-1">
        <AmountText variant="display" align="left">
          {rate ? formatRate(rate, locale) : '—'}
        </AmountText>
        <Text variant="subheading" color="foreground-secondary">
          {pair.to}
        </Text>
      </View>
    </View>
  );
}
