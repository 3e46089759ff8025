import { medianBy } from 'es-toolkit';

import { isDescription } from './isDescription';
import {
  MAX_HEADING_LENGTH,
  MIN_HEADING_GAP,
  MIN_HEADING_SCALE,
  MIN_PLAIN_HEADING_SCALE,
} from './layoutSettings';
import { findLowerNeighbor, findUpperNeighbor, getVerticalGap } from '../boxGeometry';
import type { MenuLine } from '../MenuEntry';

/**
 * A heading has space above it and is larger than the names. On a menu without descriptions,
 * a line of the same size that precedes a dish is a heading too.
 */
export function findHeadings(lines: MenuLine[], names: MenuLine[]): MenuLine[] {
  const nameHeight = medianBy(names, (name) => name.glyphHeight);
  const otherLines = lines.filter((line) => !names.includes(line));
  const linesBeforeDish = otherLines.filter((line) => {
    const lower = findLowerNeighbor(line, lines);
    return lower && names.includes(lower);
  });
  const hasDescriptions = linesBeforeDish.length > names.length / 2;

  return otherLines.filter((line) => {
    const upper = findUpperNeighbor(line, lines);
    const isPlain = !hasDescriptions && linesBeforeDish.includes(line);
    return (
      line.glyphHeight >= (isPlain ? MIN_PLAIN_HEADING_SCALE : MIN_HEADING_SCALE) * nameHeight &&
      (!upper || getVerticalGap(line, upper) > MIN_HEADING_GAP * line.box.height) &&
      line.text.length <= MAX_HEADING_LENGTH &&
      !isDescription(line)
    );
  });
}
