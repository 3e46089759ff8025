import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPairTitle, type CurrencyPair } from '@core/currency/currencyPair';
import { formatAmount, formatTypedAmount } from '@core/money/formatAmount';
import { getPaidAmount } from '@core/money/quote';
import { useQuote } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { Icon } from '~/shared/ui';
import { PreviewText } from '~/widget/previewGallery';

import { WatchFrame } from './WatchFrame';

const AMOUNT = new Big(25);

export function QuickConvertPreview({ pair }: { pair: CurrencyPair }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const quote = useQuote(pair);
  if (!quote) return null;

  const sourceText = formatTypedAmount(AMOUNT.toFixed(), pair.from, locale);
  const targetText = formatAmount(AMOUNT.times(quote.marketRate), pair.to, locale);
  const paidAmount = getPaidAmount(AMOUNT, quote);
  return (
    <WatchFrame>
      <View className="flex-row items-center gap-1 pl-0.5">
        <PreviewText isBold text={formatPairTitle(pair)} size={14} color="primary" />
        <Icon name="chevron-down" size={12} color="primary" />
      </View>
      <View className="flex-row items-center gap-1">
        <View className="h-9 flex-1 flex-row items-center rounded-xl border-2 border-primary px-2">
          <PreviewText isBold text={sourceText} size={18} />
        </View>
        <View className="size-9 items-center justify-center rounded-full bg-primary-subtle">
          <Icon name="swap-vertical" size={16} color="primary" />
        </View>
      </View>
      <View className="items-start pl-0.5">
        <PreviewText isBold text={targetText} size={30} />
        {paidAmount && (
          <PreviewText
            isBold
            text={t('rates.youPay', { amount: formatAmount(paidAmount, pair.to, locale) })}
            size={12}
            color="warning"
          />
        )}
      </View>
      <View className="items-start pl-0.5">
        <PreviewText text={t('watch.crownHint')} size={12} color="foreground-secondary" />
      </View>
    </WatchFrame>
  );
}
