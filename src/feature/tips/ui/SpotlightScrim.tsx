import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Mask, Rect } from 'react-native-svg';

import { useThemeColors } from '~/shared/theme';

import type { Spotlight } from '../model/useSpotlight';

const SCRIM_OPACITY = 0.66;
const RING_WIDTH = 3;

/** Dims everything outside `spotlight` and draws a ring around it. */
export function SpotlightScrim({ spotlight }: { spotlight: Spotlight }): ReactNode {
  const colors = useThemeColors();
  const { x, y, width, height, cornerRadius, overlaySize } = spotlight;
  const outline = { x, y, width, height, rx: cornerRadius };
  return (
    <Svg {...overlaySize} style={StyleSheet.absoluteFill}>
      <Defs>
        <Mask id="spotlight">
          <Rect {...overlaySize} fill="white" />
          <Rect {...outline} fill="black" />
        </Mask>
      </Defs>
      <Rect {...overlaySize} fill="black" fillOpacity={SCRIM_OPACITY} mask="url(#spotlight)" />
      <Rect
        {...outline}
        testID="spotlight"
        fill="none"
        stroke={colors.highlight}
        strokeWidth={RING_WIDTH}
      />
    </Svg>
  );
}
