import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from './AmountText';
import { Text } from './Text';
import { measureText, type Size } from './useFittedText';

const SIZES = {
  small: { corners: 'rounded-lg', paddingX: 5, paddingY: 0, textVariant: 'caption-strong' },
  medium: { corners: 'rounded-xl', paddingX: 10, paddingY: 2, textVariant: 'body-strong' },
  large: { corners: 'rounded-card', paddingX: 20, paddingY: 10, textVariant: 'title' },
} as const;

interface PriceChipProps {
  price: string;
  caption?: string;
  size?: keyof typeof SIZES;
}

/** Returns the size of a chip without a caption, so that chips can be positioned before layout. */
export function measurePriceChip(price: string, size: keyof typeof SIZES, fontScale: number): Size {
  const { paddingX, paddingY, textVariant } = SIZES[size];
  const { width, height } = measureText(price, textVariant, fontScale);
  return { width: width + 2 * paddingX, height: height + 2 * paddingY };
}

/** A converted price laid over a photo or the camera preview. */
export function PriceChip({ price, caption, size = 'medium' }: PriceChipProps): ReactNode {
  const { corners, paddingX, paddingY, textVariant } = SIZES[size];
  return (
    <View
      className={`max-w-full items-center bg-highlight ${corners}`}
      style={{
        paddingHorizontal: paddingX,
        paddingVertical: paddingY,
        boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
      }}>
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
