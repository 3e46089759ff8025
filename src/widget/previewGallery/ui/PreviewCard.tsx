import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '~/shared/ui';

interface PreviewCardProps {
  title: string;
  description: string;
  badge: ReactNode;
  children: ReactNode;
}

export function PreviewCard({ title, description, badge, children }: PreviewCardProps): ReactNode {
  return (
    <Card>
      <View className="items-center bg-brand py-4">{children}</View>
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="body-strong">
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="caption" color="foreground-secondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}
