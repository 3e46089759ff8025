import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrencyAffixes } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';

import { RuleField } from './RuleField';
import type { RuleEditor } from '../../model/useRuleEditor';

export function FeeFields({ editor: { control, values } }: { editor: RuleEditor }): ReactNode {
  const { t } = useTranslation();
  const affixes = getCurrencyAffixes(values.from, useLocale());
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <RuleField
          control={control}
          name="feePct"
          type="decimal"
          label={t('rules.fields.feePct')}
          placeholder="0"
          suffix="%"
        />
      </View>
      <View className="flex-1">
        <RuleField
          control={control}
          name="flatFee"
          type="decimal"
          label={t('rules.fields.flatFee')}
          placeholder="0"
          {...affixes}
        />
      </View>
    </View>
  );
}
