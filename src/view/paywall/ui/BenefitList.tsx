import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Feature } from '@core/featureLimits';
import { IconTile, Text } from '~/shared/ui';

import { getBenefits } from '../model/getBenefits';

export function BenefitList({ leadingFeature }: { leadingFeature: Feature | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow gap-2.5 px-4 py-5">
      {getBenefits(leadingFeature).map(({ id, icon, isLeading }) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={isLeading ? 'highlight' : 'subtle'} />
          <Text variant={isLeading ? 'body-strong' : 'body'} className="flex-1">
            {t(`paywall.benefits.${id}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
