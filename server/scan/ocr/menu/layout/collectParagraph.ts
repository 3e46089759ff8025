import { MAX_LINE_GAP } from './layoutSettings';
import { type Boxed, getVerticalGap } from '../boxGeometry';
import type { MenuLine } from '../MenuEntry';

/** Follows `findNext` up or down from `origin` while the lines are adjacent. */
export function collectParagraph(
  origin: Boxed,
  findNext: (line: Boxed) => MenuLine | undefined,
  maxGap = MAX_LINE_GAP
): MenuLine[] {
  const next = findNext(origin);
  if (!next || getVerticalGap(origin, next) > maxGap * Math.max(origin.box.height, next.box.height))
    return [];
  return [next, ...collectParagraph(next, findNext)];
}
