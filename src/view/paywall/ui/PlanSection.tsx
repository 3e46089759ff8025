import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlans } from '~/feature/purchase';
import { navigateBack } from '~/shared/lib/navigateBack';
import { Button, Card, ListRow, Skeleton, SkeletonBlock } from '~/shared/ui';

import { PurchaseForm } from './PurchaseForm';

export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const { data: plans = [], isPending, isError, refetch } = usePlans();
  const [firstPlan] = plans;
  if (firstPlan) return <PurchaseForm plans={plans} defaultPlanId={firstPlan.id} />;

  if (isPending) {
    return (
      <Skeleton>
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-[100px] flex-1" />
          <SkeletonBlock className="h-[100px] flex-1" />
        </View>
        <SkeletonBlock className="mb-12 mt-3 h-[52px]" />
      </Skeleton>
    );
  }

  return (
    <View className="gap-3">
      <Card className="py-1.5">
        <ListRow
          icon="storefront"
          iconTone="warning"
          title={t('paywall.noPlansTitle')}
          subtitle={t(isError ? 'paywall.storeUnreachable' : 'paywall.noPlansMessage')}
        />
      </Card>
      {isError ? (
        <Button label={t('common.tryAgain')} onPress={refetch} />
      ) : (
        <Button label={t('paywall.continueFree')} onPress={navigateBack} />
      )}
    </View>
  );
}
