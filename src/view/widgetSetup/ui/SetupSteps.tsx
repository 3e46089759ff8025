import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner, StepList } from '~/shared/ui';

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
      <StepList steps={steps} />
      <Banner icon="bulb-outline" tone="subtle" message={t(`widgets.steps.${platform}.tip`)} />
    </View>
  );
}
