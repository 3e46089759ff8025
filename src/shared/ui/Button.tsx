import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const SIZES = {
  regular: { container: 'min-h-[52px] rounded-button', textVariant: 'body-strong' },
  compact: { container: 'min-h-11 rounded-full', textVariant: 'label' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { background, color } = TONES[tone];
  const { container, textVariant } = SIZES[size];
  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 px-4 py-1 ${container} ${background} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}
