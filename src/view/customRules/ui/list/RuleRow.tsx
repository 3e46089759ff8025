import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { AmountText, Badge, IconButton, PressableScale, SwitchIndicator, Text } from '~/shared/ui';

import { formatRuleName, formatRuleTerms } from '../../model/formatRule';
import type { RankedRule } from '../../model/rankRules';
import type { RuleActions } from '../../model/useRuleActions';

interface RuleRowProps extends RankedRule {
  isPaused: boolean;
  actions: RuleActions;
}

export function RuleRow({ rule, cost, isCheapest, isPaused, actions }: RuleRowProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = formatRuleName(rule);

  function openEditor(): void {
    router.navigate({ pathname: '/rule-editor', params: { id: rule.id } });
  }

  return (
    <View className="pb-1.5 pl-4 pt-3">
      <View className="flex-row items-center">
        <PressableScale onPress={openEditor} className="min-h-11 flex-1 justify-center">
          <Text variant="body-strong">{name}</Text>
          <Text variant="caption" color="foreground-secondary">
            {formatRuleTerms(rule, locale)}
          </Text>
        </PressableScale>
        <PressableScale
          role="switch"
          aria-label={t('rules.useNamed', { name })}
          aria-checked={rule.isActive}
          onPress={() => actions.saveRule({ ...rule, isActive: !rule.isActive })}
          className="min-h-11 justify-center px-4">
          <SwitchIndicator isOn={rule.isActive} />
        </PressableScale>
      </View>
      <View className="flex-row items-center pr-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-1.5">
          {cost && (
            <AmountText
              variant="amount"
              align="left"
              color={rule.isActive && !isPaused ? 'foreground' : 'foreground-secondary'}>
              {formatAmount(cost, rule.to, locale)}
            </AmountText>
          )}
          {isCheapest && <Badge icon="trophy" label={t('rules.cheapest')} />}
          {isPaused && <Badge icon="lock-closed" tone="warning" label={t('rules.paused')} />}
        </View>
        <IconButton
          icon="create-outline"
          label={t('rules.editNamed', { name })}
          onPress={openEditor}
        />
        <IconButton
          icon="trash-outline"
          label={t('rules.deleteNamed', { name })}
          onPress={() => actions.deleteRule(rule)}
        />
      </View>
    </View>
  );
}
