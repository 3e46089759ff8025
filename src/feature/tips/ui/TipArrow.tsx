import type { ReactNode } from 'react';
import { View } from 'react-native';

const SIDE_LENGTH = 16;

interface TipArrowProps {
  centerX: number;
  pointsUp: boolean;
}

/** A rotated square on the card's edge, with a border on its outer half. */
export function TipArrow({ centerX, pointsUp }: TipArrowProps): ReactNode {
  const edge = pointsUp ? 'top-[5px] border-l border-t' : 'bottom-[5px] border-b border-r';
  return (
    <View
      className={`absolute rotate-45 rounded-sm border-border bg-surface ${edge}`}
      style={{ left: centerX - SIDE_LENGTH / 2, width: SIDE_LENGTH, height: SIDE_LENGTH }}
    />
  );
}
