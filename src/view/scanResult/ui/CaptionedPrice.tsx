import type Big from 'big.js';
import type { ReactNode } from 'react';

import { AmountText, Text } from '~/shared/ui';

import { joinCaption } from '../model/joinCaption';
import { usePriceFormatter } from '../model/usePriceFormatter';

interface CaptionedPriceProps {
  label: string;
  amount: Big;
  variant?: 'display' | 'title';
  align?: 'left' | 'center';
}

/** A large converted price under its label and its printed price. */
export function CaptionedPrice({
  label,
  amount,
  variant = 'display',
  align = 'left',
}: CaptionedPriceProps): ReactNode {
  const { price, originalPrice } = usePriceFormatter()(amount);
  return (
    <>
      <Text variant="caption" color="foreground-secondary" style={{ textAlign: align }}>
        {joinCaption(label, originalPrice)}
      </Text>
      <AmountText variant={variant} align={align}>
        {price}
      </AmountText>
    </>
  );
}
