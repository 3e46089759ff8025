import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { syncEntitlement, updateUsage } from '~/entity/entitlement';
import type { GetServices } from '~/shared/services';
import { Button, Text } from '~/shared/ui';

import { OptionGroup } from './OptionGroup';
import { FAKE_SCENARIOS } from '../backend/fakeScenarios';
import { PURCHASE_OUTCOMES, SUBSCRIPTIONS } from '../createFakeBilling';
import { useDevSettings, type DevSettings } from '../devSettings';

export function DevMenu({ getServices }: { getServices: GetServices }): ReactNode {
  const settings = useDevSettings();

  async function changeSubscription(subscription: DevSettings['subscription']): Promise<void> {
    useDevSettings.setState({ subscription });
    await syncEntitlement(await getServices());
  }

  async function resetUsage(): Promise<void> {
    updateUsage(await getServices(), { aiScans: 0, liveSessions: 0 });
  }

  return (
    <ScrollView
      className="max-h-80 border-b border-border bg-surface-subtle"
      contentContainerClassName="p-4">
      <Text variant="caption" color="foreground-secondary">
        Rates are samples unless the backend has RATES_API_URL. Photos to scan are in dev/samples/.
      </Text>
      <OptionGroup
        title="Subscription"
        values={SUBSCRIPTIONS}
        selectedValue={settings.subscription}
        onSelect={changeSubscription}
      />
      <OptionGroup
        title="Next purchase"
        values={PURCHASE_OUTCOMES}
        selectedValue={settings.purchaseOutcome}
        onSelect={(purchaseOutcome) => useDevSettings.setState({ purchaseOutcome })}
      />
      <OptionGroup
        title="Store has plans"
        values={[true, false]}
        selectedValue={settings.hasPlans}
        onSelect={(hasPlans) => useDevSettings.setState({ hasPlans })}
      />
      <OptionGroup
        title="Scan scenario (npm run dev:fake)"
        values={FAKE_SCENARIOS}
        selectedValue={settings.scenario}
        onSelect={(scenario) => useDevSettings.setState({ scenario })}
      />
      <Button label="Reset weekly usage" tone="surface" className="mt-4" onPress={resetUsage} />
    </ScrollView>
  );
}
