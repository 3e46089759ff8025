import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, SectionTitle } from '~/shared/ui';

interface OptionGroupProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function OptionGroup<Value>({
  title,
  values,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {values.map((value) => (
          <Button
            key={String(value)}
            label={String(value)}
            size="compact"
            tone={value === selectedValue ? 'primary' : 'surface'}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}
