import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRule } from '@core/money/customRule';
import { PairSelector } from '~/entity/currency';
import { Banner, Button, Card, SwitchRow } from '~/shared/ui';

import { CostPreview } from './CostPreview';
import { FeeFields } from './FeeFields';
import { FixedRateField } from './FixedRateField';
import { RuleField } from './RuleField';
import { SaveRuleButton } from './SaveRuleButton';
import { MAX_RULE_NAME_LENGTH } from '../../model/ruleForm';
import { useRuleEditor } from '../../model/useRuleEditor';
import { MoveRuleBanner } from '../MoveRuleBanner';

interface RuleFormProps {
  initialPair: CurrencyPair;
  storedRule: CustomRule | undefined;
  /** True right after `storedRule` was moved to another source currency. */
  wasMoved: boolean;
}

export function RuleForm({ initialPair, storedRule, wasMoved }: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const editor = useRuleEditor(initialPair, storedRule);
  const { control, values, rule, payment } = editor;
  const hasNewCurrency = storedRule !== undefined && (wasMoved || values.from !== storedRule.from);

  return (
    <>
      <PairSelector pair={values} onChange={editor.changePair} hasSwapButton={false} />
      {!storedRule && (
        <MoveRuleBanner
          pair={values}
          onMoved={({ id }) => router.setParams({ id, wasMoved: 'true' })}
        />
      )}
      {hasNewCurrency && (
        <Banner
          icon="airplane"
          tone="subtle"
          message={t('rules.movedPrompt', { code: values.from })}
        />
      )}
      {payment ? (
        <CostPreview pair={values} payment={payment} rule={rule} />
      ) : (
        <Banner icon="cloud-offline-outline" message={t('rules.noMarketRate')} />
      )}
      <RuleField
        control={control}
        name="name"
        label={t('rules.fields.name')}
        placeholder={t('rules.namePlaceholder')}
        maxLength={MAX_RULE_NAME_LENGTH}
      />
      <FixedRateField editor={editor} />
      <FeeFields editor={editor} />
      <Card>
        <SwitchRow
          title={t('rules.fields.isActive')}
          isOn={values.isActive}
          onChange={editor.setIsActive}
        />
      </Card>
      <SaveRuleButton editor={editor} />
      <Button
        label={t('rules.showAll')}
        tone="transparent"
        size="compact"
        onPress={() => router.dismissTo('/rules')}
      />
    </>
  );
}
