import type Big from 'big.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@core/money/formatAmount';
import { formatPercent } from '@core/money/formatPercent';
import { formatRateEquation } from '@core/money/formatRate';
import { getCostBreakdown } from '@core/money/getCostBreakdown';
import { getCost } from '@core/money/quote';
import { useCustomRules } from '~/entity/customRule';
import { costBreakdown } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { AmountText, Button, Card, ListSection, ReturnToConvert, Sheet, Text } from '~/shared/ui';

import { CostDifference } from './CostDifference';
import { CostLine } from './CostLine';

export function CostBreakdownView(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const storedRules = useCustomRules();
  const { input } = costBreakdown.useSession();
  if (!input?.quote.rule) return <ReturnToConvert />;

  const { amount, quote } = input;
  const { pair, marketRate, rule } = input.quote;
  const parts = getCostBreakdown(amount, marketRate, rule, pair.to);

  function formatSurcharge(surcharge: Big): string {
    return (surcharge.lt(0) ? '' : '+') + formatAmount(surcharge, pair.to, locale);
  }

  return (
    <Sheet title={rule.name ?? t('rules.breakdownTitle')}>
      <Card className="gap-1 p-4">
        <Text variant="caption" color="foreground-secondary">
          {t('rules.youPay')}
        </Text>
        <AmountText variant="title" color="warning" align="left">
          {formatAmount(parts.paid, pair.to, locale)}
        </AmountText>
        <CostDifference
          marketAmount={amount.times(marketRate)}
          paidAmount={getCost(amount, quote)}
          currencyCode={pair.to}
        />
      </Card>
      <ListSection>
        <CostLine
          label={t('rules.atMarket', { amount: formatAmount(amount, pair.from, locale) })}
          detail={formatRateEquation(pair, marketRate, locale)}
          amountText={formatAmount(parts.market, pair.to, locale)}
        />
        {rule.fixedRate && (
          <CostLine
            label={t('rules.yourRate')}
            detail={formatRateEquation(pair, rule.fixedRate, locale)}
            amountText={formatSurcharge(parts.rateDifference)}
          />
        )}
        {rule.feePct.gt(0) && (
          <CostLine
            label={t('rules.fields.feePct')}
            detail={formatPercent(rule.feePct, locale)}
            amountText={formatSurcharge(parts.percentageFee)}
          />
        )}
        {rule.flatFee.gt(0) && (
          <CostLine
            label={t('rules.fields.flatFee')}
            detail={t('rules.perPayment', {
              amount: formatAmount(rule.flatFee, pair.from, locale),
            })}
            amountText={formatSurcharge(parts.flatFee)}
          />
        )}
      </ListSection>
      {storedRules.some(({ id }) => id === rule.id) && (
        <Button
          label={t('rules.edit')}
          tone="subtle"
          icon="create-outline"
          onPress={() => router.replace({ pathname: '/rule-editor', params: { id: rule.id } })}
        />
      )}
    </Sheet>
  );
}
