import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEntitlement } from '~/entity/entitlement';
import { ProBadge } from '~/feature/featureGate';
import { Badge, Card, Text } from '~/shared/ui';

interface PreviewCardProps {
  title: string;
  description: string;
  /** Selects the badge, which only free users see. */
  isFree?: boolean;
  children: ReactNode;
}

export function PreviewCard({
  title,
  description,
  isFree = false,
  children,
}: PreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useEntitlement();
  const badge = isFree ? <Badge label={t('common.free')} /> : <ProBadge />;
  return (
    <Card>
      <View className="items-center bg-brand py-4">{children}</View>
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="body-strong">
            {title}
          </Text>
          {!isPro && badge}
        </View>
        <Text variant="caption" color="foreground-secondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}
