import { sortBy } from 'es-toolkit';

import type { PriceGroup } from './groupSizes';
import { listWords } from './isCaption';
import { MAX_SIZE_GAP } from './layoutSettings';
import { findLeftNeighbor, findUpperNeighbor, getHorizontalGap, isSameRow } from '../boxGeometry';
import type { MenuLine } from '../MenuEntry';

/** Returns the caption of each price of `row`: left of it, or atop its column. */
export function findSizeCaptions(row: PriceGroup, captions: MenuLine[]): (string | undefined)[] {
  const { prices } = row;
  const nearCaptions = captions.filter(
    (caption) => getHorizontalGap(caption, row) < MAX_SIZE_GAP * row.box.height
  );
  const leftCaptions = prices.map((price) => {
    const neighbor = findLeftNeighbor(price, [...nearCaptions, ...prices]);
    return listWords(nearCaptions.find((caption) => caption === neighbor)?.text ?? '').at(-1);
  });
  if (prices.length === 1 || leftCaptions.some(Boolean)) return leftCaptions;

  const upperCaption = findUpperNeighbor(row, nearCaptions);
  const header = nearCaptions.filter((caption) => upperCaption && isSameRow(caption, upperCaption));
  const words = sortBy(header, [({ box }) => box.x]).flatMap(({ text }) => listWords(text));
  return words.length === prices.length ? words : [];
}
