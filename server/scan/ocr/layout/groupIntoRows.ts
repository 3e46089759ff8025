import { meanBy, sortBy, sumBy, uniq } from 'es-toolkit';

import { getCenterX, getCenterY, getRight, mergeBoxes } from '@core/price/boxes';

import type { OcrBlock } from '../OcrPage';

type LocatedBlock = Pick<OcrBlock, 'box' | 'tilt'>;

interface Cell<Block extends LocatedBlock> {
  block: Block;
  /** Where the block's line of text crosses the middle of the page. */
  levelY: number;
  row: Cell<Block>[];
}

/** In line heights. */
const MAX_ROW_OFFSET = 0.55;
const MAX_HORIZONTAL_OVERLAP = 1;
const TILT_INFLUENCE_RADIUS = 4;

/** Returns the rows from top to bottom, each from left to right. */
export function groupIntoRows<Block extends LocatedBlock>(blocks: Block[]): Block[][] {
  const pageCenterX = getCenterX(mergeBoxes(blocks.map(({ box }) => box)));
  const cells = blocks.map((block) => {
    const rise = estimateTilt(block, blocks) * (getCenterX(block.box) - pageCenterX);
    const cell: Cell<Block> = { block, levelY: getCenterY(block.box) - rise, row: [] };
    cell.row.push(cell);
    return cell;
  });
  const pairs = cells
    .flatMap((first, index) => cells.slice(index + 1).map((second) => ({ first, second })))
    .filter(({ first, second }) => canShareRow(first, second));

  // The best-aligned pairs join first, so a price between two lines goes to the nearer one.
  for (const { first, second } of sortBy(pairs, [(pair) => getOffset(pair.first, pair.second)])) {
    if (first.row === second.row) continue;
    if (!first.row.every((cell) => second.row.every((other) => canShareRow(cell, other)))) continue;
    const row = [...first.row, ...second.row];
    for (const cell of row) cell.row = row;
  }
  return sortBy(uniq(cells.map(({ row }) => row)), [(row) => meanBy(row, (cell) => cell.levelY)])
    .map((row) => row.map(({ block }) => block))
    .map((row) => sortBy(row, [({ box }) => box.x]));
}

/** Averages the tilts of the nearby blocks. That of a long block is more precise. */
function estimateTilt({ box }: LocatedBlock, blocks: LocatedBlock[]): number {
  function getWeight(other: LocatedBlock): number {
    const distance = (getCenterY(other.box) - getCenterY(box)) / box.height / TILT_INFLUENCE_RADIUS;
    return other.box.width ** 2 * Math.exp(-(distance ** 2));
  }
  return sumBy(blocks, (other) => getWeight(other) * (other.tilt ?? 0)) / sumBy(blocks, getWeight);
}

function getLineHeight(first: LocatedBlock, second: LocatedBlock): number {
  return (first.box.height + second.box.height) / 2;
}

function getOffset(first: Cell<LocatedBlock>, second: Cell<LocatedBlock>): number {
  return Math.abs(first.levelY - second.levelY) / getLineHeight(first.block, second.block);
}

function canShareRow(first: Cell<LocatedBlock>, second: Cell<LocatedBlock>): boolean {
  if (getOffset(first, second) > MAX_ROW_OFFSET) return false;
  const boxes = [first.block.box, second.block.box];
  const overlap = Math.min(...boxes.map(getRight)) - Math.max(...boxes.map(({ x }) => x));
  return overlap <= MAX_HORIZONTAL_OVERLAP * getLineHeight(first.block, second.block);
}
