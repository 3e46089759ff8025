import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useThemeColors, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
