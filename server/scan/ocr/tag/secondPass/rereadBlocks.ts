import { parsePrice } from '@core/price/parsePrice';

import { readRaisedSymbol } from './readRaisedSymbol';
import { rereadScript } from './rereadScript';
import { GLYPH_HEIGHT_SHARE, REREAD_TIMEOUT_MS, SYMBOL_LINE_COUNT } from './rereadSettings';
import { createLineReader, type LineReader } from '../../menu/recognition/createLineReader';
import type { LineRecognizer } from '../../menu/recognition/LineRecognizer';
import { readPriceSymbol } from '../../menu/recognition/readPriceSymbol';
import type { OcrBlock } from '../../OcrPage';
import type { TagPage } from '../TagPage';

/** Returns an omitted symbol as a block of its own on the tallest price. */
async function rereadSymbol(page: TagPage, readLine: LineReader): Promise<OcrBlock | null> {
  const prices = page.blocks
    .toSorted((first, second) => second.box.height - first.box.height)
    .map((block) => ({ ...block, glyphHeight: GLYPH_HEIGHT_SHARE * block.box.height }))
    .flatMap((block) => {
      const price = parsePrice(block.text);
      return price?.hasFraction ? { ...price, block, box: block.box, isInline: false } : [];
    })
    .slice(0, SYMBOL_LINE_COUNT);
  const [tallestPrice] = prices;
  if (!tallestPrice) return null;

  const symbol =
    (await readRaisedSymbol(tallestPrice.box, page)) ??
    (await readPriceSymbol(prices, 'eng', readLine));
  return symbol ? { ...tallestPrice.block, text: symbol } : null;
}

/**
 * Returns the blocks of a tag with what the first pass cannot read: €, £, raised symbols,
 * Hangul, Thai and kana. A known `currencyCode` limits the second pass to the script of its country.
 */
export async function rereadBlocks(
  page: TagPage,
  currencyCode: string | undefined,
  recognizer: LineRecognizer
): Promise<OcrBlock[]> {
  const readLine = createLineReader(page, recognizer, AbortSignal.timeout(REREAD_TIMEOUT_MS));
  const symbolBlock = currencyCode ? null : await rereadSymbol(page, readLine);
  return symbolBlock
    ? [...page.blocks, symbolBlock]
    : rereadScript(page.blocks, currencyCode, readLine);
}
