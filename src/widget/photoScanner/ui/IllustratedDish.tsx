import type { ReactNode } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { useThemeColors } from '~/shared/theme';
import { measurePriceChip } from '~/shared/ui';

const ROW = { left: 46, right: 274, firstCenterY: 124, spacing: 37, baselineOffset: 5.5 };

interface IllustratedDishProps {
  name: string;
  price: string;
  rowIndex: number;
}

/** One row of the illustration's menu, in the coordinates of its view box. */
export function IllustratedDish({ name, price, rowIndex }: IllustratedDishProps): ReactNode {
  const colors = useThemeColors();
  const { width, height } = measurePriceChip(price, 'medium', 1);
  const chipX = ROW.right - width;
  const textProps = { y: ROW.baselineOffset, fontFamily: 'Inter', fontSize: 16, fontWeight: '600' };
  return (
    <G
      fill={colors['on-highlight']}
      transform={`translate(0 ${ROW.firstCenterY + rowIndex * ROW.spacing})`}>
      <Text x={ROW.left} {...textProps}>
        {name}
      </Text>
      <Rect
        x={chipX}
        y={-height / 2}
        width={width}
        height={height}
        rx={11}
        fill={colors.highlight}
      />
      <Text x={chipX + width / 2} textAnchor="middle" {...textProps}>
        {price}
      </Text>
    </G>
  );
}
