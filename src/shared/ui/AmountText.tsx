import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';
import { useFittedText } from './useFittedText';

/**
 * Pixel rounding can leave a box a fraction shorter than its line, and `adjustsFontSizeToFit` then
 * shrinks the text to its minimum size.
 */
const HEIGHT_TOLERANCE = 1;

interface AmountTextProps extends Pick<TextProps, 'variant' | 'color'> {
  align?: 'left' | 'center' | 'right';
  children: string;
}

/** One line of tabular figures that shrinks instead of being cut off. */
export function AmountText({
  variant = 'body-strong',
  color,
  align = 'right',
  children,
}: AmountTextProps): ReactNode {
  const { naturalWidth, lineHeight, fontSize, onLayout } = useFittedText(children, variant);
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      onLayout={onLayout}
      className="max-w-full shrink"
      style={{
        width: naturalWidth,
        fontSize,
        textAlign: align,
        fontVariant: ['tabular-nums'],
        minHeight: lineHeight + HEIGHT_TOLERANCE,
        marginBottom: -HEIGHT_TOLERANCE,
      }}>
      {children}
    </Text>
  );
}
