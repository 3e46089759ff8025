import type { LineReader } from './createLineReader';
import { MIN_SYMBOL_SHARE, SYMBOL_SAMPLE_COUNT } from './recognitionSettings';
import { sampleEvenly } from './sampleEvenly';
import type { MenuPrice } from '../MenuEntry';

/** The currency symbols that the first pass omits and the Latin models read. */
const OMITTED_SYMBOLS = ['€', '£'];

/** Returns the symbol that the second pass finds beside most of a sample of `prices`. */
export async function readPriceSymbol(
  prices: MenuPrice[],
  model: string,
  readLine: LineReader
): Promise<string | undefined> {
  const texts: string[] = [];
  for (const { box, block } of sampleEvenly(prices, SYMBOL_SAMPLE_COUNT)) {
    const cropBox = { ...box, x: box.x - box.height, width: box.width + 2 * box.height };
    const { text } = await readLine({ cropBox, glyphHeight: block.glyphHeight }, model);
    texts.push(text);
  }
  return OMITTED_SYMBOLS.find(
    (symbol) =>
      texts.filter((text) => text.includes(symbol)).length / texts.length >= MIN_SYMBOL_SHARE
  );
}
