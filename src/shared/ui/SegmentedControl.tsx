import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SegmentThumb } from './SegmentThumb';
import { Text } from './Text';

/** Divided equally among the segments; a longer label widens its own segment. */
const MIN_TRACK_WIDTH = 240;
/** Caps a segment's share, so that two segments fit beside a button on a 320-point screen. */
const MAX_SEGMENT_SHARE = 112;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  options: SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Pill tabs with a sliding thumb. They scroll when long labels or large text do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const [widthsByValue, setWidthsByValue] = useState<Record<string, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbWidth = widthsByValue[value];
  const thumbX = sumBy(
    options.slice(0, selectedIndex),
    (option) => widthsByValue[option.value] ?? 0
  );

  return (
    <View className="overflow-hidden rounded-full bg-surface-subtle">
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-1">
        <View role="tablist" className="grow flex-row">
          {thumbWidth !== undefined && <SegmentThumb x={thumbX} width={thumbWidth} />}
          {options.map((option) => {
            const isSelected = option.value === value;
            const color = isSelected ? 'background' : 'foreground-secondary';
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={option.accessibilityLabel}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setWidthsByValue((widths) => ({ ...widths, [option.value]: layout.width }))
                }
                style={{ minWidth: Math.min(MIN_TRACK_WIDTH / options.length, MAX_SEGMENT_SHARE) }}
                className="min-h-11 grow flex-row items-center justify-center gap-0.5 px-1.5 py-2 active:opacity-70">
                <Text variant="label" color={color} numberOfLines={1}>
                  {option.label}
                </Text>
                {option.icon && <Icon name={option.icon} size={11} color={color} />}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
