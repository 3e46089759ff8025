import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_LIMITS, isFeature } from '@core/featureLimits';
import { useEntitlement } from '~/entity/entitlement';
import { paywall } from '~/feature/featureGate';
import { useRestorePurchases } from '~/feature/purchase';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { useIsShortWindow } from '~/shared/lib/useIsShortWindow';
import { Button, Screen, ScreenScrollView, StackHeader } from '~/shared/ui';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PaywallIllustration } from './PaywallIllustration';
import { PlanSection } from './PlanSection';

export function PaywallView(): ReactNode {
  const { t } = useTranslation();
  const { input, closeModal } = paywall.useSession();
  const { feature: linkedFeature } = useLocalSearchParams();
  const { isPro } = useEntitlement();
  const restoration = useRestorePurchases();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(isPro ? t('paywall.purchasedTitle') : undefined);

  // In a short window the illustration would push the plans and their button off the screen.
  const hasIllustration = isPro || !isShortWindow;
  const feature = isFeature(linkedFeature) ? linkedFeature : (input ?? null);
  const offer = feature
    ? t(`paywall.leads.${feature}`, { limit: FREE_LIMITS[feature] })
    : t('paywall.tagline');
  const restoreButton = (
    <Button
      label={t('paywall.restore')}
      tone="transparent"
      size="compact"
      isLoading={restoration.isPending}
      onPress={restoration.mutate}
    />
  );

  return (
    <Screen>
      <StackHeader title={null} exitType="close" accessory={!isPro && restoreButton} />
      <ScreenScrollView>
        {hasIllustration && <PaywallIllustration />}
        {isPro ? (
          <PaywallHero
            title={t('paywall.purchasedTitle')}
            subtitle={t('paywall.purchasedMessage')}
          />
        ) : (
          <PaywallHero title={t('paywall.title')} subtitle={offer} />
        )}
        <BenefitList leadingFeature={feature} />
        {isPro ? (
          <Button label={t('common.done')} icon="checkmark" onPress={closeModal} />
        ) : (
          <PlanSection />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
