import { mergeBoxes } from './boxes';
import type { TextBlock } from './textBlock';

/** Returns one block with the texts of `blocks` in their order, separated by spaces. */
export function joinBlocks(blocks: TextBlock[]): TextBlock {
  return {
    text: blocks.map(({ text }) => text).join(' '),
    box: mergeBoxes(blocks.map(({ box }) => box)),
  };
}
