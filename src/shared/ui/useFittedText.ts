import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { TYPOGRAPHY, type TextVariant } from '../theme';

/** Upper bounds of Inter's advance widths, in em. The first matching pattern applies. */
const GLYPH_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\s.,'’I]/, 0.29],
  [/[\d$€£¥+−×÷()]/, 0.66],
  [/[A-LN-VX-Za-z]/, 0.76],
];
const WIDEST_GLYPH_WIDTH = 1.04;

export interface Size {
  width: number;
  height: number;
}

interface FittedText {
  /** The width that the text needs at its full size. */
  naturalWidth: number;
  lineHeight: number;
  fontSize: number;
  /** Attach to the container whose width limits the text. */
  onLayout(event: LayoutChangeEvent): void;
}

function getGlyphWidth(character: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_GLYPH_WIDTH;
}

/** Returns the size that one line of figures needs under the system's `fontScale`. */
export function measureText(text: string, variant: TextVariant, fontScale: number): Size {
  const { fontSize, lineHeight, letterSpacing, maxScale } = TYPOGRAPHY[variant];
  const scale = Math.min(fontScale, maxScale);
  const glyphWidths = [...text].map((glyph) => getGlyphWidth(glyph) * fontSize + letterSpacing / 2);
  return {
    width: Math.ceil(glyphWidths.reduce((sum, width) => sum + width, 1) * scale),
    height: lineHeight * scale,
  };
}

/** Shrinks one line of figures to its container. TextInput has no `adjustsFontSizeToFit`. */
export function useFittedText(text: string, variant: TextVariant): FittedText {
  const { fontSize } = TYPOGRAPHY[variant];
  const { fontScale } = useWindowDimensions();
  const { width: naturalWidth, height: lineHeight } = measureText(text, variant, fontScale);
  const [widthLimit, setWidthLimit] = useState(Infinity);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isLimited = layout.width > 0 && Math.ceil(layout.width) < naturalWidth;
    setWidthLimit(isLimited ? layout.width : Infinity);
  }

  return {
    naturalWidth,
    lineHeight,
    fontSize: fontSize * Math.min(1, widthLimit / naturalWidth),
    onLayout: handleLayout,
  };
}
