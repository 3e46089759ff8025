import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { replacePairCurrency, swapPair, type CurrencyPair } from '@core/currency/currencyPair';
import { Icon, IconButton } from '~/shared/ui';

import { CurrencyButton } from './CurrencyButton';

interface PairSelectorProps {
  pair: CurrencyPair;
  onChange(pair: CurrencyPair): void;
  hasSwapButton?: boolean;
}

/** Selects two different currencies. */
export function PairSelector({
  pair,
  onChange,
  hasSwapButton = true,
}: PairSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <CurrencyButton
        code={pair.from}
        label={t('currency.from')}
        onChange={(code) => onChange(replacePairCurrency(pair, 'from', code))}
      />
      {hasSwapButton ? (
        <IconButton
          icon="swap-horizontal"
          label={t('currency.swap')}
          onPress={() => onChange(swapPair(pair))}
        />
      ) : (
        <Icon name="arrow-forward" size={18} color="foreground-secondary" />
      )}
      <CurrencyButton
        code={pair.to}
        label={t('currency.to')}
        onChange={(code) => onChange(replacePairCurrency(pair, 'to', code))}
      />
    </View>
  );
}
