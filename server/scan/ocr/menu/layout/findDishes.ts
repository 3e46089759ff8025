import { getRight } from '@core/price/boxes';

import { collectParagraph } from './collectParagraph';
import { groupIntoColumns } from './groupIntoColumns';
import { groupSizes, type PriceGroup } from './groupSizes';
import { isDescription } from './isDescription';
import {
  MAX_PRICE_GAP,
  MIN_LAYOUT_ROW_COUNT,
  MIN_LAYOUT_SHARE,
  MIN_LEGIBLE_CONFIDENCE,
  MIN_TITLE_SCALE,
} from './layoutSettings';
import { pairColumn } from './pairColumn';
import { type Boxed, findLeftNeighbor, findRightNeighbor, findUpperNeighbor } from '../boxGeometry';
import type { MenuLine, MenuPrice } from '../MenuEntry';

export interface Dish extends PriceGroup {
  name?: MenuLine;
}

/** Returns the first line of `paragraph` that is neither small print nor a description. */
function findTitle(paragraph: MenuLine[]): MenuLine | undefined {
  const minHeight = MIN_TITLE_SCALE * Math.max(...paragraph.map((line) => line.glyphHeight));
  return paragraph.find((line) => line.glyphHeight >= minHeight && !isDescription(line));
}

/** Pairs prices with names, in reading order. A name is left of its price, above or right of it. */
export function findDishes(prices: MenuPrice[], lines: MenuLine[]): Dish[] {
  const rows = groupIntoColumns(groupSizes(prices, lines)).flatMap((column) => {
    const pairedLines = pairColumn(column, lines, prices);
    return column.map((group, index) => ({ group, line: pairedLines[index] }));
  });

  const cells = [...lines, ...prices];
  const unpairedLines = lines.filter((line) => !rows.some((row) => row.line === line));
  const keepUnpaired = (cell?: Boxed): MenuLine | undefined =>
    unpairedLines.find((line) => line === cell);
  const findAbove = (origin: Boxed): MenuLine | undefined =>
    keepUnpaired(findUpperNeighbor(origin, cells));
  const findLeft = (origin: Boxed): MenuLine | undefined =>
    keepUnpaired(findLeftNeighbor(origin, cells));

  const findLargerTitle = (line: MenuLine): MenuLine | undefined =>
    collectParagraph(line, findAbove).find(
      (upper) =>
        upper.glyphHeight > line.glyphHeight &&
        upper.confidence >= MIN_LEGIBLE_CONFIDENCE &&
        !isDescription(upper)
    );

  /** Small print between a name and its price is a badge or a note, such as "Best seller". */
  function findNameBeforeBadge(line: MenuLine): MenuLine | undefined {
    const left = findLeft(line);
    if (!left || line.glyphHeight >= MIN_TITLE_SCALE * left.glyphHeight) return undefined;
    const isInOtherColumn = prices.some(
      ({ box }) => box.x > left.box.x && getRight(box) < line.box.x
    );
    return isInOtherColumn ? undefined : left;
  }

  // On some menus each price follows the ingredients or a second language rather than the name.
  const minRowCount = Math.max(MIN_LAYOUT_SHARE * rows.length, MIN_LAYOUT_ROW_COUNT);
  const findUsualName = [findLeft, findLargerTitle].find(
    (findLine) => rows.filter(({ line }) => line && findLine(line)).length >= minRowCount
  );
  // Where few prices have only a line above them, that line is a heading and the name is undetected.
  const hasNamesOnLeft =
    rows.filter(({ group, line }) => line ?? !findAbove(group)).length >= minRowCount;

  function findName(group: Boxed, line?: MenuLine): MenuLine | undefined {
    if (!line) {
      const paragraph = hasNamesOnLeft ? [] : collectParagraph(group, findAbove, MAX_PRICE_GAP);
      return (
        findTitle(paragraph) ?? paragraph.at(-1) ?? keepUnpaired(findRightNeighbor(group, cells))
      );
    }
    const title = isDescription(line) ? findTitle(collectParagraph(line, findAbove)) : undefined;
    return findUsualName?.(line) ?? findNameBeforeBadge(line) ?? title ?? line;
  }

  const dishes = rows.flatMap(({ group, line }): Dish[] => {
    const name = findName(group, line);
    // Prices side by side below different names belong to adjacent cards, not to sizes.
    const cards = line
      ? []
      : group.prices.map((price) => ({
          prices: [price],
          box: price.box,
          name: findName(price) ?? name,
        }));
    return cards.some((card) => card.name !== name) ? cards : [{ ...group, name }];
  });
  const columns = groupIntoColumns(dishes.map((dish) => ({ dish, box: (dish.name ?? dish).box })));
  return columns.flat().map(({ dish }) => dish);
}
