import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { swapPair } from '@core/currency/currencyPair';
import { formatRate } from '@core/money/formatRate';
import { useQuote } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { Banner, IconButton } from '~/shared/ui';

import { RuleField } from './RuleField';
import type { RuleEditor } from '../../model/useRuleEditor';

export function FixedRateField({ editor }: { editor: RuleEditor }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, values, rateAssessment, flipRate } = editor;
  const typedPair = values.isFixedRateInverted ? swapPair(values) : values;
  const quote = useQuote(typedPair);

  return (
    <>
      <RuleField
        control={control}
        name="fixedRate"
        type="decimal"
        label={t('rules.fields.fixedRate')}
        prefix={`1 ${typedPair.from} = `}
        suffix={typedPair.to}
        placeholder={quote ? formatRate(quote.marketRate, locale) : undefined}
        accessory={
          <IconButton
            icon="swap-horizontal"
            tone="transparent"
            label={t('rules.flipRate')}
            onPress={flipRate}
          />
        }
      />
      {rateAssessment === 'reversed' && (
        <Banner
          icon="help-circle-outline"
          message={t('rules.reversedTitle')}
          action={{ label: t('rules.flip'), onPress: flipRate }}
        />
      )}
    </>
  );
}
