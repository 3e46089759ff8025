import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { formatAmount } from '@core/money/formatAmount';
import { getPaidAmount } from '@core/money/quote';
import { useLocale } from '~/shared/i18n';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { TRANSITION } from '~/shared/theme';
import { Badge, PressableScale, PriceChip } from '~/shared/ui';

import type { LiveScan } from '../../model/useSaveLiveScan';

interface LivePriceChipProps {
  liveScan: LiveScan;
  isFrozen: boolean;
  hasCurrencyMismatch: boolean;
  onPress(): void;
}

/** Shows the converted price above the price as it was read, so that the user can check it. */
export function LivePriceChip({
  liveScan,
  isFrozen,
  hasCurrencyMismatch,
  onPress,
}: LivePriceChipProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { amount, quote } = liveScan;
  const { from, to } = quote.pair;

  const paidAmount = getPaidAmount(amount, quote);
  const convertedText = formatAmount(amount.times(quote.marketRate), to, locale);
  const paidText = paidAmount
    ? t('rates.youPay', { amount: formatAmount(paidAmount, to, locale) })
    : undefined;
  const sourceText = formatAmount(amount, from, locale);
  const description = compact([`${sourceText} = ${convertedText}`, paidText]).join('. ');
  useAnnouncement(description);

  const statusIcon = isFrozen ? 'pause' : 'scan';
  return (
    <Animated.View entering={FadeIn.duration(TRANSITION.duration)}>
      <PressableScale
        aria-label={description}
        accessibilityHint={isFrozen ? undefined : t('live.hints.found')}
        className="max-w-full items-center self-center"
        onPress={() => onPress()}>
        <PriceChip size="large" price={convertedText} caption={paidText} />
        <View className="-mt-1 max-w-full">
          <Badge
            size="large"
            tone={hasCurrencyMismatch ? 'warning' : 'surface'}
            icon={hasCurrencyMismatch ? 'alert-circle' : statusIcon}
            label={sourceText}
          />
        </View>
      </PressableScale>
    </Animated.View>
  );
}
