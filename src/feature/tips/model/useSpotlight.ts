import { isEqual } from 'es-toolkit';
import { useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';

import type { TipId } from './tips';
import { tipTargets } from './tipTargets';

const MEASURE_INTERVAL_MS = 100;
const PADDING = 5;

/** The undimmed area around a control, relative to the overlay. */
export interface Spotlight extends LayoutRectangle {
  cornerRadius: number;
  overlaySize: { width: number; height: number };
}

/** Keeps the control of `tipId` in view and measures it. */
export function useSpotlight(tipId: TipId, overlayRef: RefObject<View | null>): Spotlight | null {
  const [spotlight, setSpotlight] = useState<Spotlight | null>(null);

  useLayoutEffect(() => {
    function measureTarget(): void {
      const target = tipTargets.get(tipId);
      target?.scrollIntoView?.();
      overlayRef.current?.measureInWindow((overlayX, overlayY, overlayWidth, overlayHeight) =>
        target?.view.measureInWindow((x, y, width, height) => {
          const measured = {
            x: x - overlayX - PADDING,
            y: y - overlayY - PADDING,
            width: width + 2 * PADDING,
            height: height + 2 * PADDING,
            cornerRadius: target.cornerRadius + PADDING,
            overlaySize: { width: overlayWidth, height: overlayHeight },
          };
          setSpotlight((previous) => (isEqual(previous, measured) ? previous : measured));
        })
      );
    }

    // No event tells a view that it moved because an ancestor scrolled or was laid out again.
    const timer = setInterval(measureTarget, MEASURE_INTERVAL_MS);
    measureTarget();
    return () => clearInterval(timer);
  }, [tipId, overlayRef]);

  return spotlight;
}
