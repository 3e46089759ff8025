import type { LineReader } from './createLineReader';
import { MAX_CHARACTER_INK_WIDTH, type Rendering } from './recognitionSettings';
import type { RecognizedText } from '../../OcrPage';
import { cleanLabel } from '../cleanLabel';
import type { MenuLine } from '../MenuEntry';

const SYMBOL_OR_LOOKALIKE = String.raw`(?:\p{Sc}|(?<=[ .])[A-Z])`;
const DIGIT_PRICES = String.raw`${SYMBOL_OR_LOOKALIKE}?\d[\d.,/ ]*\D{0,8}`;
const KANJI_PRICE = String.raw` [一二三四五六七八九]\S{1,5}`;
const TRAILING_PRICE_PATTERN = new RegExp(`(?:${DIGIT_PRICES}|${KANJI_PRICE})$`, 'u');
const SHORT_FIRST_WORD_PATTERN = /^\S{1,2} (([A-Za-z]{3}).*)/;

/** Tesseract reads a pictogram before a name as a short word, and the first pass skips it. */
function removePictogram(text: string, firstPassText: string): string {
  const [, remainder, firstWord] = SHORT_FIRST_WORD_PATTERN.exec(text) ?? [];
  return remainder && firstWord && firstPassText.startsWith(firstWord) ? remainder : text;
}

/** A fragment can be a word of its own: the first syllable of "kimchi stew" means seaweed. */
function isFragment(text: string, { inkWidth = 0, box }: MenuLine): boolean {
  return inkWidth > MAX_CHARACTER_INK_WIDTH * box.height * text.length;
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
  if (text === '' || isFragment(text, line)) return { text: '', confidence: 0 };
  return { ...reading, text: removePictogram(text, line.text) };
}
