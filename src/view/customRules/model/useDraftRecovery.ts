import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand';

import type { CustomRuleInput } from '@core/money/customRule';
import { hideToast, showToast } from '~/shared/ui';

import type { RuleFormValues } from './ruleForm';

const reopenedDraftStore = createStore<{ draft?: RuleFormValues }>(() => ({}));

/** Offers to reopen a form that closed with unsaved changes. Android cannot intercept a sheet's swipe. */
export function useDraftRecovery(
  form: UseFormReturn<RuleFormValues, unknown, CustomRuleInput>,
  ruleId: string,
  isSaved: boolean
): void {
  const {
    reset,
    getValues,
    formState: { isDirty },
  } = form;

  const offerRecovery = useEffectEvent(() => {
    if (!isDirty || isSaved) return;
    const draft = getValues();

    function reopenDraft(): void {
      reopenedDraftStore.setState({ draft });
      router.navigate({ pathname: '/rule-editor', params: { id: ruleId } });
    }

    showToast({
      message: t('rules.discarded'),
      action: { label: t('common.undo'), onPress: reopenDraft },
    });
  });

  useEffect(() => {
    // The Undo of an earlier form would put its draft into this one or the next.
    hideToast();
    const { draft } = reopenedDraftStore.getState();
    if (draft) reset(draft, { keepDefaultValues: true });
    reopenedDraftStore.setState({ draft: undefined });
    return () => offerRecovery();
  }, [reset]);
}
