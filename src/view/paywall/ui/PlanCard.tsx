import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { formatPercent } from '@core/money/formatPercent';
import { useLocale } from '~/shared/i18n';
import type { Plan } from '~/shared/services';
import { AmountText, Badge, Icon, PressableScale, Text } from '~/shared/ui';

import { MONTHS_PER_YEAR } from '../model/getYearlySavingPercent';

interface PlanCardProps {
  plan: Plan;
  savingPercent: Big | null;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ plan, savingPercent, isSelected, onSelect }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const price = new Big(plan.price);
  const note =
    plan.id === 'yearly'
      ? t('paywall.perMonth', {
          amount: formatAmount(price.div(MONTHS_PER_YEAR), plan.currencyCode, locale),
        })
      : t('paywall.billedMonthly');

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`flex-1 rounded-card border-2 bg-surface px-3.5 pb-3 pt-3.5 ${isSelected ? 'border-primary' : 'border-surface'}`}>
      <View className="flex-row items-center justify-between">
        <Text variant="body-strong" className="shrink" maxFontSizeMultiplier={1.4}>
          {t(`paywall.plans.${plan.id}`)}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'foreground-secondary'}
        />
      </View>
      <AmountText variant="amount" align="left">
        {formatAmount(price, plan.currencyCode, locale)}
      </AmountText>
      <Text variant="caption" color="foreground-secondary">
        {note}
      </Text>
      {savingPercent && (
        <View className="absolute -top-[34px] left-3 h-11 flex-row items-end">
          <Badge
            tone="highlight"
            label={t('paywall.saving', { percent: formatPercent(savingPercent, locale) })}
          />
        </View>
      )}
    </PressableScale>
  );
}
