import { parsePrice } from '@core/price/parsePrice';

import { rereadScript } from './rereadScript';
import { GLYPH_HEIGHT_SHARE, REREAD_TIMEOUT_MS, SYMBOL_LINE_COUNT } from './rereadSettings';
import { createLineReader, type LineReader } from '../../menu/recognition/createLineReader';
import type { LineRecognizer } from '../../menu/recognition/LineRecognizer';
import { readPriceSymbol } from '../../menu/recognition/readPriceSymbol';
import type { OcrBlock } from '../../OcrPage';
import type { TagPage } from '../TagPage';

/** Returns an omitted € or £ as a block of its own on the tallest price. */
async function rereadSymbol(blocks: OcrBlock[], readLine: LineReader): Promise<OcrBlock | null> {
  const prices = blocks
    .toSorted((first, second) => second.box.height - first.box.height)
    .map((block) => ({ ...block, glyphHeight: GLYPH_HEIGHT_SHARE * block.box.height }))
    .flatMap((block) => {
      const price = parsePrice(block.text);
      return price?.hasFraction ? { ...price, block, box: block.box, isInline: false } : [];
    })
    .slice(0, SYMBOL_LINE_COUNT);
  const symbol = await readPriceSymbol(prices, 'eng', readLine);
  return symbol && prices[0] ? { ...prices[0].block, text: symbol } : null;
}

/**
 * Returns the blocks of a tag with what the first pass cannot read: €, £, Hangul,
 * Thai and kana. A known `currencyCode` limits the second pass to the script of its country.
 */
export async function rereadBlocks(
  page: TagPage,
  currencyCode: string | undefined,
  recognizer: LineRecognizer
): Promise<OcrBlock[]> {
  const readLine = createLineReader(page, recognizer, AbortSignal.timeout(REREAD_TIMEOUT_MS));
  const symbolBlock = currencyCode ? null : await rereadSymbol(page.blocks, readLine);
  return symbolBlock
    ? [...page.blocks, symbolBlock]
    : rereadScript(page.blocks, currencyCode, readLine);
}
