import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-busy'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown before the title, instead of an icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasChevron = onPress !== undefined && accessory === undefined;
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text className="shrink">{title}</Text>
          {value !== undefined && (
            <Text color="foreground-secondary" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="foreground-secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? (
        <Icon name="chevron-forward" size={16} color="foreground-secondary" />
      ) : (
        accessory
      )}
    </View>
  );
  if (!onPress) return content;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:bg-surface-subtle"
      {...accessibilityProps}>
      {content}
    </Pressable>
  );
}
