import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPairCode, parsePairCode } from '@core/currency/currencyPair';
import type { CustomRule } from '@core/money/customRule';
import { useCustomRules } from '~/entity/customRule';
import { useRequestAccess } from '~/feature/featureGate';
import { useApplicableRules } from '~/feature/quote';
import {
  ActionBar,
  Banner,
  Button,
  Screen,
  ScreenScrollView,
  StackHeader,
  StateMessage,
} from '~/shared/ui';

import { PairRules } from './PairRules';
import { useRuleActions } from '../../model/useRuleActions';
import { useSpendingPair } from '../../model/useSpendingPair';
import { MoveRuleBanner } from '../MoveRuleBanner';

function promptForClearedTerms({ id, fixedRate, flatFee }: CustomRule): void {
  if (fixedRate || flatFee.gt(0))
    router.navigate({ pathname: '/rule-editor', params: { id, wasMoved: 'true' } });
}

export function RulesView(): ReactNode {
  const { t } = useTranslation();
  const rules = useCustomRules();
  const actions = useRuleActions();
  const spendingPair = useSpendingPair();
  const requestAccess = useRequestAccess();
  const hasPausedRules = rules.filter((rule) => rule.isActive).length > useApplicableRules().length;

  async function addRule(): Promise<void> {
    if (await requestAccess('customRules')) router.navigate('/rule-editor');
  }

  return (
    <Screen>
      <StackHeader title={t('settings.rules')} />
      <ScreenScrollView>
        <View className="gap-2">
          {hasPausedRules && (
            <Banner
              icon="lock-closed"
              message={t('rules.pausedNote')}
              action={{
                label: t('settings.seePlans'),
                onPress: () => requestAccess('customRules'),
              }}
            />
          )}
          <MoveRuleBanner pair={spendingPair} onMoved={promptForClearedTerms} />
        </View>
        {rules.length === 0 && (
          <StateMessage
            icon="card-outline"
            title={t('rules.emptyTitle')}
            message={t('rules.emptyMessage')}
          />
        )}
        {Object.entries(groupBy(rules, formatPairCode)).map(([pairCode, pairRules]) => (
          <PairRules
            key={pairCode}
            pair={parsePairCode(pairCode)}
            rules={pairRules}
            actions={actions}
          />
        ))}
      </ScreenScrollView>
      <ActionBar>
        <Button label={t('rules.add')} icon="add" className="flex-1" onPress={addRule} />
      </ActionBar>
    </Screen>
  );
}
