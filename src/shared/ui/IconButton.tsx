import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { TONES, type Tone } from './tones';

interface IconButtonProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  icon: IconName;
  /** The name that a screen reader speaks. */
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'surface',
  isDisabled,
  ...accessibilityProps
}: IconButtonProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full ${background}`}
      {...accessibilityProps}>
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}
