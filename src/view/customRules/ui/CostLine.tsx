import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Text } from '~/shared/ui';

interface CostLineProps {
  label: string;
  detail: string;
  amountText: string;
}

export function CostLine({ label, detail, amountText }: CostLineProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        <Text>{label}</Text>
        <Text variant="caption" color="foreground-secondary">
          {detail}
        </Text>
      </View>
      <View className="max-w-[50%]">
        <AmountText>{amountText}</AmountText>
      </View>
    </View>
  );
}
