import { containsCenter } from '@core/price/boxes';
import type { TextBlock } from '@core/price/textBlock';

import type { MenuText } from './readMenuText';
import type { MenuEntry } from '../MenuEntry';

/** Returns the text of the page with the lines that the second pass read in place of the first's. */
export function listCurrencyEvidence(
  blocks: TextBlock[],
  entries: MenuEntry[],
  { labels, priceSymbol = '' }: MenuText
): TextBlock[] {
  const rereadBlocks = [
    ...Array.from(labels, ([{ cropBox }, text]) => ({ text, box: cropBox })),
    ...entries.map(({ price: { block, start, end, isInline } }) => ({
      text: priceSymbol
        ? priceSymbol + block.text.slice(start, end)
        : block.text.slice(isInline ? start : 0),
      box: block.box,
    })),
  ];
  const isReread = (block: TextBlock): boolean =>
    rereadBlocks.some(({ box }) => containsCenter(box, block.box));
  return [...rereadBlocks, ...blocks.filter((block) => !isReread(block))];
}
