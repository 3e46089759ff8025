import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const SIZES = {
  small: { container: 'size-8 rounded-[10px]', iconSize: 18 },
  medium: { container: 'size-10 rounded-xl', iconSize: 20 },
  large: { container: 'size-24 rounded-[32px]', iconSize: 46 },
};

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

export function IconTile({ icon, size = 'small', tone = 'subtle' }: IconTileProps): ReactNode {
  const { container, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${container} ${TONES[tone].background}`}>
      <Icon name={icon} size={iconSize} color={TONES[tone].color} />
    </View>
  );
}
