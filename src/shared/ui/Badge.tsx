import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const PADDINGS = { small: 'px-2.5 py-0.5', large: 'px-3 py-1.5' };

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof PADDINGS;
}

export function Badge({ label, icon, tone = 'subtle', size = 'small' }: BadgeProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1.5 rounded-2xl ${PADDINGS[size]} ${background}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption-strong" color={color} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
