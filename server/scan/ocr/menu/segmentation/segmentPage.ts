import { identity, partition, sumBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';

import { rotateBox, rotatePage, unrotateBox } from './rotatePage';
import {
  MAX_LINE_HEIGHT,
  MIN_COLUMN_ELONGATION,
  MIN_STACK_ELONGATION,
} from './segmentationSettings';
import { splitBlock } from './splitBlock';
import { splitStack } from './splitStack';
import { MIN_LEGIBLE_CONFIDENCE } from '../layout/layoutSettings';
import type { MenuBlock, MenuPage } from '../MenuEntry';

interface SegmentedPage extends MenuPage {
  blocks: MenuBlock[];
  /** Undoes the rotation of a page in vertical writing. */
  mapToOriginal(box: BoundingBox): BoundingBox;
}

/** The detector also returns patches of pictures and of paragraphs, which hold no single line. */
function isTexture({ box, glyphHeight, confidence }: MenuBlock): boolean {
  return confidence < MIN_LEGIBLE_CONFIDENCE && box.height > MAX_LINE_HEIGHT * glyphHeight;
}

async function splitBlocks(page: MenuPage): Promise<MenuBlock[]> {
  const cells: MenuBlock[] = [];
  for (const block of page.blocks) {
    const isStack = block.box.height > MIN_STACK_ELONGATION * block.box.width;
    cells.push(...(await (isStack ? splitStack(page, block) : splitBlock(page, block))));
  }
  return cells.filter((cell) => !isTexture(cell));
}

/** Returns `page` with one block per cell, and with each dish and its price in a row. */
export async function segmentPage(page: MenuPage): Promise<SegmentedPage> {
  const [columns, rows] = partition(
    page.blocks,
    ({ box }) => box.height > MIN_COLUMN_ELONGATION * box.width
  );
  const isVertical = sumBy(columns, ({ box }) => box.height) > sumBy(rows, ({ box }) => box.width);
  if (!isVertical) return { ...page, blocks: await splitBlocks(page), mapToOriginal: identity };

  const rotatedPage = rotatePage({ ...page, blocks: columns });
  const rowCells = await splitBlocks({ ...page, blocks: rows });
  const blocks = [
    ...(await splitBlocks(rotatedPage)),
    ...rowCells.map((cell) => ({ ...cell, box: rotateBox(cell.box) })),
  ];
  return { ...rotatedPage, blocks, mapToOriginal: unrotateBox };
}
