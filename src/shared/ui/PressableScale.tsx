import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button surface that shrinks while pressed and dims while disabled. */
export function PressableScale({ className = '', disabled, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:scale-[0.97] active:opacity-80 ${disabled ? 'opacity-45' : ''} ${className}`}
      {...props}
    />
  );
}
