import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/shared/ui';

import { RateConfirmation } from './RateConfirmation';
import type { RuleEditor } from '../../model/useRuleEditor';

/** Saves the rule, after a confirmation when its fixed rate is far from the market rate. */
export function SaveRuleButton({ editor }: { editor: RuleEditor }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { rule, payment, rateAssessment, submitRule } = editor;
  const needsConfirmation = rateAssessment !== 'plausible';

  if (isConfirming && needsConfirmation && rule && payment) {
    return <RateConfirmation rule={rule} marketRate={payment.marketRate} onConfirm={submitRule} />;
  }
  return (
    <Button
      label={t('rules.save')}
      className="mt-2"
      onPress={needsConfirmation ? () => setIsConfirming(true) : submitRule}
    />
  );
}
