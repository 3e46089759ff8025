import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from './Text';
import { useFittedText } from './useFittedText';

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
  const { naturalWidth, fontSize, onLayout } = useFittedText(children, variant);
  return (
    <View className="max-w-full shrink" style={{ width: naturalWidth }} onLayout={onLayout}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize, textAlign: align, fontVariant: ['tabular-nums'] }}>
        {children}
      </Text>
    </View>
  );
}
