import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner, ListSection, Text } from '~/shared/ui';

import { NumberBadge } from './NumberBadge';

export function SetupSteps(): ReactNode {
  const { t } = useTranslation();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [
    t('widgets.steps.hold'),
    t(`widgets.steps.${platform}.open`),
    t(`widgets.steps.${platform}.add`),
    t(`widgets.steps.${platform}.configure`),
  ];
  return (
    <View className="gap-3">
      <ListSection>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3 p-4">
            <NumberBadge number={index + 1} />
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </ListSection>
      <Banner icon="bulb-outline" tone="subtle" message={t(`widgets.steps.${platform}.tip`)} />
    </View>
  );
}
