import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSection } from './ListSection';
import { NumberBadge } from './NumberBadge';
import { Text } from './Text';

/** Numbered instructions. */
export function StepList({ title, steps }: { title?: string; steps: string[] }): ReactNode {
  return (
    <ListSection title={title}>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-3 p-4">
          <NumberBadge number={index + 1} />
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </ListSection>
  );
}
