import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { ScanBrackets } from '~/shared/ui';

import { IllustratedDish } from './IllustratedDish';
import { useSampleDishes } from '../model/useSampleDishes';

const COLORS = {
  paper: '#FFFFFF',
  menuPaper: '#F3EAD6',
  ink: '#1F2421',
  faintInk: '#C5CCC8',
  tagBand: '#D23A34',
  shadow: 'rgba(0, 0, 0, 0.22)',
};
const RECEIPT_OUTLINE = `M178 140V22${'l6 -6l6 6'.repeat(8)}V140z`;
const RECEIPT_LINES = 'M208 36h36M190 52h42m14 0h16M190 64h30m26 0h16M190 76h46m10 0h16';

/** Draws a tag, a receipt and a menu with converted prices, scaled to the height that is free. */
export function ScanIllustration(): ReactNode {
  const dishes = useSampleDishes();
  return (
    <View aria-hidden className="min-h-36 grow rounded-card bg-brand p-4">
      <View className="grow">
        <ScanBrackets />
        <View className="absolute inset-1">
          <Svg width="100%" height="100%" viewBox="0 0 320 250">
            <G transform="rotate(7 226 80)">
              <Path d={RECEIPT_OUTLINE} fill={COLORS.paper} />
              <Path
                d={RECEIPT_LINES}
                stroke={COLORS.faintInk}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </G>
            <G transform="rotate(-7 102 70)">
              <Rect x={44} y={32} width={116} height={90} fill={COLORS.paper} />
              <Rect x={44} y={32} width={116} height={10} fill={COLORS.tagBand} />
              <Text
                x={102}
                y={76}
                fill={COLORS.ink}
                fontFamily="Inter"
                fontSize={26}
                fontWeight="700"
                textAnchor="middle">
                ฿450
              </Text>
            </G>
            <G transform="rotate(-2 160 160)">
              <Rect x={25} y={92} width={270} height={143} rx={7} fill={COLORS.shadow} />
              <Rect x={28} y={94} width={264} height={134} rx={4} fill={COLORS.menuPaper} />
              {dishes.map((dish, rowIndex) => (
                <IllustratedDish key={dish.name} rowIndex={rowIndex} {...dish} />
              ))}
            </G>
          </Svg>
        </View>
      </View>
    </View>
  );
}
