import { clamp } from 'es-toolkit';
import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '~/shared/theme';

import type { Spotlight } from './useSpotlight';

const MAX_CARD_WIDTH = 320;
const SPOTLIGHT_GAP = 4;
/** Keeps the arrow off the card's rounded corners. */
const MIN_ARROW_INSET = 27;

interface TipPlacement {
  cardStyle: ViewStyle;
  isBelowSpotlight: boolean;
  /** From the card's left edge. */
  arrowCenterX: number;
}

/** Positions the card on the side of `spotlight` that has more room, inside the safe area. */
export function getTipPlacement(spotlight: Spotlight, insets: EdgeInsets): TipPlacement {
  const { x, y, overlaySize } = spotlight;
  const centerX = x + spotlight.width / 2;
  const width = Math.min(MAX_CARD_WIDTH, overlaySize.width - 2 * SCREEN_MARGIN);
  const left = clamp(centerX - width / 2, SCREEN_MARGIN, overlaySize.width - SCREEN_MARGIN - width);

  const top = y + spotlight.height + SPOTLIGHT_GAP;
  const bottom = overlaySize.height - y + SPOTLIGHT_GAP;
  const isBelowSpotlight = top < bottom;
  const verticalStyle = isBelowSpotlight
    ? { top, maxHeight: overlaySize.height - top - insets.bottom - SCREEN_MARGIN }
    : { bottom, maxHeight: overlaySize.height - bottom - insets.top - SCREEN_MARGIN };
  return {
    cardStyle: { position: 'absolute', left, width, ...verticalStyle },
    isBelowSpotlight,
    arrowCenterX: clamp(centerX - left, MIN_ARROW_INSET, width - MIN_ARROW_INSET),
  };
}
