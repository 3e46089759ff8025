import { collectParagraph } from './collectParagraph';
import { groupIntoColumns } from './groupIntoColumns';
import { groupSizes, type PriceGroup } from './groupSizes';
import { isDescription } from './isDescription';
import { MAX_PRICE_GAP, MIN_NAME_COLUMN_SHARE, MIN_TITLE_SCALE } from './layoutSettings';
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

  // In a table, ingredients or a second language stand between the names and the prices.
  const rowsWithLeftLine = rows.filter(({ line }) => line && findLeft(line));
  const hasNameColumn = rowsWithLeftLine.length > MIN_NAME_COLUMN_SHARE * rows.length;

  function findName(group: PriceGroup, line?: MenuLine): MenuLine | undefined {
    if (!line) {
      const paragraph = collectParagraph(group, findAbove, MAX_PRICE_GAP);
      return (
        findTitle(paragraph) ?? paragraph.at(-1) ?? keepUnpaired(findRightNeighbor(group, cells))
      );
    }
    if (hasNameColumn) return findLeft(line) ?? line;
    return isDescription(line) ? (findTitle(collectParagraph(line, findAbove)) ?? line) : line;
  }
  return rows.map(({ group, line }) => ({ ...group, name: findName(group, line) }));
}
