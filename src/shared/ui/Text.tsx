import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxScale}
      className={['font-sans', `text-${variant}`, `text-${color}`, className].join(' ')}
      {...props}
    />
  );
}
