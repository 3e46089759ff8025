import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '~/shared/ui';

import { FLAG_IMAGES } from './generated/flagImages';

const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const ICON_SCALE = 0.56;

interface FlagProps {
  code: string;
  size?: number;
}

export function Flag({ code, size = 40 }: FlagProps): ReactNode {
  const frame = { width: size, height: size };
  const image = FLAG_IMAGES[code];
  if (image) return <Image alt="" source={image} style={frame} />;

  const icon = METAL_CODES.includes(code) ? 'diamond' : 'globe-outline';
  return (
    <View className="items-center justify-center rounded-full bg-brand" style={frame}>
      <Icon name={icon} size={size * ICON_SCALE} color="highlight" />
    </View>
  );
}
