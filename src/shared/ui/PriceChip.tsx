import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from './AmountText';
import { Text } from './Text';

const SIZES = {
  small: { container: 'rounded-lg px-1.5', textVariant: 'caption-strong' },
  medium: { container: 'rounded-xl px-2.5 py-0.5', textVariant: 'body-strong' },
  large: { container: 'rounded-card px-5 py-2.5', textVariant: 'title' },
} as const;

interface PriceChipProps {
  price: string;
  caption?: string;
  size?: keyof typeof SIZES;
}

/** A converted price laid over a photo or the camera preview. */
export function PriceChip({ price, caption, size = 'medium' }: PriceChipProps): ReactNode {
  const { container, textVariant } = SIZES[size];
  return (
    <View
      className={`max-w-full items-center bg-highlight ${container}`}
      style={{ boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' }}>
      <AmountText variant={textVariant} color="on-highlight" align="center">
        {price}
      </AmountText>
      {caption !== undefined && (
        <Text variant="caption-strong" color="on-highlight" className="text-center">
          {caption}
        </Text>
      )}
    </View>
  );
}
