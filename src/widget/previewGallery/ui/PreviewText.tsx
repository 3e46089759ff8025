import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { ColorName } from '~/shared/theme';

interface PreviewTextProps {
  text: string;
  size: number;
  color?: ColorName;
  isBold?: boolean;
  isMultiline?: boolean;
  style?: TextStyle;
}

/** Widgets and the watch have fixed text sizes, so this is not the design system's `Text`. */
export function PreviewText({
  text,
  size,
  color = 'foreground',
  isBold,
  isMultiline,
  style,
}: PreviewTextProps): ReactNode {
  return (
    <Text
      adjustsFontSizeToFit
      allowFontScaling={false}
      numberOfLines={isMultiline ? 2 : 1}
      className={`shrink text-center font-sans text-${color}`}
      style={[style, { fontSize: size, fontWeight: isBold ? '600' : '400' }]}>
      {text}
    </Text>
  );
}
