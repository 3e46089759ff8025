import type { ComponentProps, ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { TYPOGRAPHY, useThemeColors } from '../theme';
import type { TextProps } from './Text';

export interface TextInputProps
  extends ComponentProps<typeof NativeTextInput>, Pick<TextProps, 'variant' | 'color'> {
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: TextInputProps): ReactNode {
  const colors = useThemeColors();
  // The line height is left out: iOS shifts the text of a single-line input down by it.
  const { fontSize, fontWeight, letterSpacing, maxScale } = TYPOGRAPHY[variant];
  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors['foreground-secondary']}
      cursorColor={colors.primary}
      className={`min-w-0 p-0 font-sans ${className}`}
      style={[
        { fontSize, fontWeight: `${fontWeight}`, letterSpacing, color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
