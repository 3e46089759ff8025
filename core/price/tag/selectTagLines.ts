import type { PriceCandidate } from './tagPrice';
import { MAX_TAG_DISTANCE } from './tagSettings';
import { getBoxDistance } from '../boxes';
import type { TextBlock } from '../textBlock';

/**
 * Returns the lines around the tallest price, so that the rest of a shelf is never parsed. A bare
 * integer may be a year on a package, so the lines around the next price are kept too.
 */
export function selectTagLines(
  lines: TextBlock[],
  findCandidates: (line: TextBlock) => PriceCandidate[]
): TextBlock[] {
  const anchors: PriceCandidate[] = [];
  for (const line of [...lines].sort((first, second) => second.box.height - first.box.height)) {
    const candidates = findCandidates(line);
    anchors.push(...candidates);
    if (candidates.some(({ isBareInteger }) => !isBareInteger)) break;
  }
  return lines.filter((line) =>
    anchors.some(({ box }) => getBoxDistance(line.box, box) <= MAX_TAG_DISTANCE * box.height)
  );
}
