import type { ReactNode } from 'react';
import { View } from 'react-native';

const SIDE_LENGTH = 24;

interface TipArrowProps {
  centerX: number;
  pointsUp: boolean;
}

/** A rotated square behind the card, of which one corner shows. */
export function TipArrow({ centerX, pointsUp }: TipArrowProps): ReactNode {
  return (
    <View
      className={`absolute rotate-45 rounded-sm bg-surface ${pointsUp ? 'top-1.5' : 'bottom-1.5'}`}
      style={{ left: centerX - SIDE_LENGTH / 2, width: SIDE_LENGTH, height: SIDE_LENGTH }}
    />
  );
}
