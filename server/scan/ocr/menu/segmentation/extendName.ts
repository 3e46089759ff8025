import { medianBy } from 'es-toolkit';

import { getRight } from '@core/price/boxes';

import { findInkLine } from './findInkLine';
import { findRightNeighbor, getHorizontalGap } from '../boxGeometry';
import { WORD_PATTERN } from '../layout/findBlockPrices';
import { MIN_LEGIBLE_CONFIDENCE } from '../layout/layoutSettings';
import type { MenuLine, MenuPage, MenuPrice } from '../MenuEntry';

/** Extends a name that the first pass cannot read over the ink within the usual edges of its column. */
export function extendName(
  page: MenuPage,
  name: MenuLine,
  names: MenuLine[],
  prices: MenuPrice[]
): MenuLine {
  if (name.confidence >= MIN_LEGIBLE_CONFIDENCE && WORD_PATTERN.test(name.text)) return name;

  const column = names.filter((other) => getHorizontalGap(name, other) < 0).map(({ box }) => box);
  const priceLeft = findRightNeighbor(name, prices)?.box.x ?? Infinity;
  const columnRight = Math.min(medianBy(column, getRight), priceLeft);
  const x = Math.min(
    name.box.x,
    medianBy(column, (box) => box.x)
  );
  const width = Math.max(getRight(name.box), columnRight) - x;

  const line = findInkLine(page, { ...name.box, x, width }, name.glyphHeight);
  const addsLetter = line && line.box.width > name.box.width + name.glyphHeight / 2;
  return addsLetter ? line : { ...name, inkWidth: line?.inkWidth };
}
