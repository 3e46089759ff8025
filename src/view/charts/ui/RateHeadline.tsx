import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrencyName } from '@core/currency/currencyNames';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { formatRate } from '@core/money/formatRate';
import { getOldRateDate } from '@core/money/getOldRateDate';
import { useLocale } from '~/shared/i18n';
import { formatDay } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { AmountText, Text } from '~/shared/ui';

interface RateHeadlineProps {
  pair: CurrencyPair;
  rate: Big | undefined;
  rateDate: string | null;
}

export function RateHeadline({ pair, rate, rateDate }: RateHeadlineProps): ReactNode {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const oldRateDate = getOldRateDate({ rateDate, fetchedAt: now.toISOString() });
  const ageSuffix =
    oldRateDate && ` · ${t('rates.rateOfDate', { date: formatDay(oldRateDate, now, locale) })}`;
  return (
    <View accessible className="pb-1">
      <Text variant="caption" color="foreground-secondary">
        1 {getCurrencyName(pair.from, i18n.language)}
        {ageSuffix}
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
