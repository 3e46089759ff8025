import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAILY_SCAN_LIMIT } from '@core/api/scan';
import { usePurchase } from '~/feature/purchase';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import type { Plan, PlanId } from '~/shared/services';
import { Banner, Button, Text } from '~/shared/ui';

import { PlanCard } from './PlanCard';
import { getYearlySavingPercent } from '../model/getYearlySavingPercent';

interface PurchaseFormProps {
  plans: Plan[];
  defaultPlanId: PlanId;
}

export function PurchaseForm({ plans, defaultPlanId }: PurchaseFormProps): ReactNode {
  const { t } = useTranslation();
  const [selectedPlanId, setSelectedPlanId] = useState(defaultPlanId);
  const { status, purchasePlan } = usePurchase();
  useAnnouncement(status === 'pending' || status === 'failed' ? t(`paywall.${status}`) : undefined);

  return (
    <View className="gap-3">
      <View role="radiogroup" className="flex-row gap-2 pt-2">
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingPercent={plan.id === 'yearly' ? getYearlySavingPercent(plans) : null}
            isSelected={plan.id === selectedPlanId}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {status === 'pending' && <Banner icon="hourglass-outline" message={t('paywall.pending')} />}
      {status === 'failed' && (
        <Banner icon="alert-circle-outline" tone="danger" message={t('paywall.failed')} />
      )}
      <Button
        label={t('common.continue')}
        isLoading={status === 'purchasing'}
        onPress={() => purchasePlan(selectedPlanId)}
      />
      <Text variant="caption" color="foreground-secondary" className="px-4 text-center">
        {t('paywall.terms', { limit: DAILY_SCAN_LIMIT })}
      </Text>
    </View>
  );
}
