import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { getPaidAmount } from '@core/money/quote';
import type { HistoryListEntry } from '~/entity/history';
import { useLocale } from '~/shared/i18n';
import { formatDate } from '~/shared/lib/formatDate';
import { AmountText, IconTile, Text, type IconName } from '~/shared/ui';

import { describeEntry } from '../model/describeEntry';

const ENTRY_ICONS: Record<HistoryListEntry['type'], IconName> = {
  conversion: 'swap-horizontal',
  tag: 'pricetag',
  receipt: 'receipt',
  menu: 'restaurant',
};

export function EntrySummary({ entry }: { entry: HistoryListEntry }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { type, createdAt, from, to, amount, result, quote } = entry;
  const { title, detail } = describeEntry(entry, locale, t);
  const isPaidAmount = amount !== null && quote !== null && getPaidAmount(amount, quote) !== null;

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={ENTRY_ICONS[type]} size="medium" />
      <View className="flex-1">
        <Text variant="body-strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="foreground-secondary" numberOfLines={3}>
          {[detail, formatDate(createdAt, 'time', locale)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="max-w-[45%] items-end">
        {isPaidAmount && (
          <Text variant="tab" color="warning">
            {t('rules.youPay')}
          </Text>
        )}
        {result && (
          <AmountText color={isPaidAmount ? 'warning' : 'foreground'}>
            {formatAmount(result, to, locale)}
          </AmountText>
        )}
        <AmountText variant="caption" color="foreground-secondary">
          {amount ? formatAmount(amount, from, locale) : from}
        </AmountText>
      </View>
    </View>
  );
}
