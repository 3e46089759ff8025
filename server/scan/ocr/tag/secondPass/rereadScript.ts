import { sumBy } from 'es-toolkit';

import { countLetters } from '@core/price/tag/countLetters';

import {
  GLYPH_HEIGHT_SHARE,
  MIN_SCRIPT_LETTER_COUNT,
  MIN_SECOND_PASS_CONFIDENCE,
} from './rereadSettings';
import { selectScriptLines } from './selectScriptLines';
import type { LineReader } from '../../menu/recognition/createLineReader';
import { SCRIPT_READERS } from '../../menu/recognition/readers';
import type { OcrBlock } from '../../OcrPage';

const HORIZONTAL_READERS = SCRIPT_READERS.filter(({ model }) => !model.endsWith('_vert'));
/** The second pass reads 400g as 4009, which would become a price, and a tag's edge as a bar. */
const NOISE_PATTERN = / ?\d[\d.,a-z]*|\|/gi;

/** Returns `blocks` with the largest illegible lines read in the first script that fits them. */
export async function rereadScript(
  blocks: OcrBlock[],
  currencyCode: string | undefined,
  readLine: LineReader
): Promise<OcrBlock[]> {
  const lines = selectScriptLines(blocks, currencyCode !== undefined);
  const readers = HORIZONTAL_READERS.filter(
    (reader) => !currencyCode || reader.currencyCode === currencyCode
  );

  for (const { model, scriptPattern } of readers) {
    const replacements = new Map<OcrBlock, OcrBlock>();
    for (const line of lines) {
      const glyphHeight = GLYPH_HEIGHT_SHARE * line.box.height;
      const { text, confidence } = await readLine({ cropBox: line.box, glyphHeight }, model);
      if (confidence >= MIN_SECOND_PASS_CONFIDENCE && scriptPattern.test(text)) {
        replacements.set(line, {
          ...line,
          confidence,
          text: text.replace(NOISE_PATTERN, '').trim(),
        });
      }
    }
    const letterCount = sumBy([...replacements.values()], ({ text }) => countLetters(text));
    if (letterCount >= MIN_SCRIPT_LETTER_COUNT) {
      return blocks.map((block) => replacements.get(block) ?? block);
    }
  }
  return blocks;
}
