import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencyName } from '@core/currency/currencyNames';
import { formatPairTitle, type CurrencyPair } from '@core/currency/currencyPair';
import { PairFlags } from '~/entity/currency';
import { Icon, ListRow } from '~/shared/ui';

interface PairOptionProps {
  pair: CurrencyPair;
  isSelected: boolean;
  onPress(): void;
}

export function PairOption({ pair, isSelected, onPress }: PairOptionProps): ReactNode {
  const { language } = useTranslation().i18n;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<PairFlags pair={pair} />}
      title={formatPairTitle(pair)}
      subtitle={`${getCurrencyName(pair.from, language)} → ${getCurrencyName(pair.to, language)}`}
      accessory={
        isSelected ? (
          <Icon name="checkmark-circle" size={24} color="primary" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="foreground-secondary" />
        )
      }
      onPress={onPress}
    />
  );
}
