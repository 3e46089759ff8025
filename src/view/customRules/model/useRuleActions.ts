import { useTranslation } from 'react-i18next';

import type { CustomRule, CustomRuleInput } from '@core/money/customRule';
import { deleteCustomRule, saveCustomRule, useCustomRules } from '~/entity/customRule';
import { useRequestAccess } from '~/feature/featureGate';
import { playHaptic } from '~/shared/lib/playHaptic';
import { useStorageMutation } from '~/shared/services';
import { showToast } from '~/shared/ui';

import { useCreateBlankRule } from './useCreateBlankRule';

export interface RuleActions {
  /** Opens the Paywall first when `input` adds or activates a rule beyond the free limit. */
  saveRule(input: CustomRuleInput & { id: string }, onSuccess?: () => void): Promise<void>;
  /** Keeps the name and the percentage fee. The other terms belong to the previous currency. */
  moveRule(rule: CustomRule, sourceCurrency: string, onSuccess: () => void): void;
  deleteRule(rule: CustomRule): void;
}

export function useRuleActions(): RuleActions {
  const { t } = useTranslation();
  const storedRules = useCustomRules();
  const requestAccess = useRequestAccess();
  const createBlankRule = useCreateBlankRule();
  const saving = useStorageMutation(saveCustomRule);
  const deletion = useStorageMutation(deleteCustomRule);

  return {
    async saveRule(input, onSuccess) {
      const storedRule = storedRules.find(({ id }) => id === input.id);
      const needsAccess = !storedRule || (input.isActive && !storedRule.isActive);
      if (needsAccess && !(await requestAccess('customRules'))) return;
      playHaptic();
      saving.mutate(input, { onSuccess });
    },
    moveRule({ id, to, name, feePct }, sourceCurrency, onSuccess) {
      saving.mutate(
        { ...createBlankRule({ from: sourceCurrency, to }), id, name, feePct },
        { onSuccess }
      );
    },
    deleteRule(rule) {
      const undo = { label: t('common.undo'), onPress: () => saving.mutate(rule) };
      deletion.mutate(rule.id, {
        onSuccess: () => showToast({ message: t('rules.deleted'), action: undo }),
      });
    },
  };
}
