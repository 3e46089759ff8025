import type { TextBlock } from '@core/price/textBlock';

export function groupIntoRows<Block extends TextBlock>(blocks: Block[]): Block[][] {
  const rows: Block[][] = [];
  const getCenterY = ({ box }: TextBlock): number => box.y + box.height / 2;
  for (const block of blocks.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (
      row &&
      first &&
      getCenterY(block) - getCenterY(first) < Math.min(block.box.height, first.box.height) / 2
    )
      row.push(block);
    else rows.push([block]);
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
}
