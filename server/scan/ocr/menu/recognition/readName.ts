import type { LineReader } from './createLineReader';
import type { Rendering } from './recognitionSettings';
import type { RecognizedText } from '../../OcrPage';
import { cleanLabel } from '../cleanLabel';
import type { MenuLine } from '../MenuEntry';

const DIGIT_PRICES = String.raw`\p{Sc}?\d[\d.,/ ]*\D{0,8}`;
const KANJI_PRICE = String.raw` [一二三四五六七八九]\S{1,5}`;
const TRAILING_PRICE_PATTERN = new RegExp(`(?:${DIGIT_PRICES}|${KANJI_PRICE})$`, 'u');
const SHORT_FIRST_WORD_PATTERN = /^\S{1,2} (([A-Za-z]{3}).*)/;

/** Tesseract reads a pictogram before a name as a short word, and the first pass skips it. */
function removePictogram(text: string, firstPassText: string): string {
  const [, remainder, firstWord] = SHORT_FIRST_WORD_PATTERN.exec(text) ?? [];
  return remainder && firstWord && firstPassText.startsWith(firstWord) ? remainder : text;
}

/** Reads `line` once with the second pass, without the price that its crop may include. */
export async function readName(
  line: MenuLine,
  model: string,
  readLine: LineReader,
  rendering?: Rendering
): Promise<RecognizedText> {
  const reading = await readLine(line, model, rendering);
  const includesPrice = line.cropBox.width - line.box.width > line.glyphHeight / 2;
  const text = cleanLabel(
    includesPrice ? reading.text.replace(TRAILING_PRICE_PATTERN, '') : reading.text
  );
  // A model reads a script that it does not know as digits, with high confidence.
  return {
    text: removePictogram(text, line.text),
    confidence: /\p{L}/u.test(text) ? reading.confidence : 0,
  };
}
