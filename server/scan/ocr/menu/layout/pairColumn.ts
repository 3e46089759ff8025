import { clamp, minBy } from 'es-toolkit';

import { getCenterX, getCenterY, getRight } from '@core/price/boxes';

import { isDescription } from './isDescription';
import { DESCRIPTION_COST, MAX_ROW_HEIGHT, MAX_ROW_OFFSET, UNPAIRED_COST } from './layoutSettings';
import { type Boxed, isSameRow } from '../boxGeometry';
import type { MenuLine } from '../MenuEntry';

interface Pairing {
  lines: (MenuLine | undefined)[];
  cost: number;
  lastY: number;
}

function getRowOffset(price: Boxed, line: Boxed): number {
  const rowHeight = clamp(line.box.height, price.box.height, MAX_ROW_HEIGHT * price.box.height);
  return Math.abs(getCenterY(price.box) - getCenterY(line.box)) / rowHeight;
}

/** Returns the lines left of `price` that no other line or price separates from it. */
function findCandidates(price: Boxed, lines: MenuLine[], prices: Boxed[]): MenuLine[] {
  const isOnLeft = (cell: Boxed): boolean =>
    getCenterX(cell.box) < price.box.x && getRowOffset(price, cell) < MAX_ROW_OFFSET;
  const cells = [...lines, ...prices].filter(isOnLeft);
  const isSeparated = (line: MenuLine): boolean =>
    cells.some(
      (cell) => cell.box.x > getRight(line.box) && (isSameRow(cell, line) || isSameRow(cell, price))
    );
  return lines.filter((line) => isOnLeft(line) && !isSeparated(line));
}

/**
 * Returns the line left of each price of `column`, which runs top to bottom. The whole column is
 * paired at once and in order, so that prices between two rows do not shift to the wrong names.
 */
export function pairColumn(
  column: Boxed[],
  lines: MenuLine[],
  prices: Boxed[]
): (MenuLine | undefined)[] {
  let pairings: Pairing[] = [{ lines: [], cost: 0, lastY: -Infinity }];
  for (const price of column) {
    pairings = [...findCandidates(price, lines, prices), undefined].flatMap((line) => {
      const ordered = pairings.filter(({ lastY }) => !line || lastY < getCenterY(line.box));
      const best = minBy(ordered, ({ cost }) => cost);
      return best ? [extendPairing(best, price, line)] : [];
    });
  }
  return minBy(pairings, ({ cost }) => cost)?.lines ?? [];
}

function extendPairing(pairing: Pairing, price: Boxed, line?: MenuLine): Pairing {
  const lines = [...pairing.lines, line];
  if (!line) return { ...pairing, lines, cost: pairing.cost + UNPAIRED_COST };
  const cost = getRowOffset(price, line) + (isDescription(line) ? DESCRIPTION_COST : 0);
  return { lines, cost: pairing.cost + cost, lastY: getCenterY(line.box) };
}
