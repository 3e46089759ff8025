import { containsCenter } from '@core/price/boxes';
import type { TextBlock } from '@core/price/textBlock';

import type { MenuEntry, MenuPrice } from '../MenuEntry';
import type { MenuText } from './readMenuText';

function formatPrice(
  { block, start, end, isInline }: MenuPrice,
  { priceSymbol, sourceLanguage }: MenuText
): string {
  if (priceSymbol) return priceSymbol + block.text.slice(start, end);
  const text = block.text.slice(isInline ? start : 0);
  // repairPriceText infers 円 from a lookalike, which only Japanese names confirm.
  return sourceLanguage === 'ja' ? text : text.replaceAll('円', '');
}

/** Returns the text of the page, where each line that the second pass read replaces its block. */
export function listCurrencyEvidence(
  blocks: TextBlock[],
  entries: MenuEntry[],
  menuText: MenuText
): TextBlock[] {
  const rereadBlocks = [
    ...Array.from(menuText.labels, ([{ cropBox }, text]) => ({ text, box: cropBox })),
    ...entries.map(({ price }) => ({ text: formatPrice(price, menuText), box: price.block.box })),
  ];
  const isReread = (block: TextBlock): boolean =>
    rereadBlocks.some(({ box }) => containsCenter(box, block.box));
  return [...rereadBlocks, ...blocks.filter((block) => !isReread(block))];
}
