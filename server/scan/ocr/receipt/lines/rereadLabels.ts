import { dropRightWhile, meanBy, uniqBy } from 'es-toolkit';

import { mergeBoxes } from '@core/price/boxes';

import type { LineReader } from '../../menu/recognition/createLineReader';
import { SCRIPT_READERS, type ScriptReader } from '../../menu/recognition/readers';
import { sampleEvenly } from '../../menu/recognition/sampleEvenly';
import type { OcrBlock } from '../../OcrPage';
import { findKeywordKinds } from '../keywords/findKeywordKinds';
import { isPriced, type ReceiptLine } from '../ReceiptLine';
import {
  GLYPH_HEIGHT,
  MIN_ILLEGIBLE_SHARE,
  MIN_LEGIBLE_CONFIDENCE,
  MIN_LABEL_CONFIDENCE,
  SCRIPT_SAMPLE_COUNT,
} from '../receiptSettings';
import { findLineRole } from './findLineRole';

/** The first reader of each language is the one for horizontal text. */
const READERS = uniqBy(SCRIPT_READERS, ({ language }) => language);
const NUMBER_PATTERN = /^[@¥]?\d[\d.,]*$/;

/**
 * Reads the labels of a Korean, Thai or Japanese receipt with the second pass, which knows those
 * scripts. The amounts stay those of the first pass.
 */
export async function rereadLabels(
  lines: ReceiptLine[],
  readLine: LineReader,
  currencyCode?: string
): Promise<ReceiptLine[]> {
  const labelledLines = lines
    .filter(({ index }) =>
      [index - 1, index, index + 1].some((nearIndex) => lines[nearIndex]?.price)
    )
    .filter((line) => selectWordBlocks(line).length > 0);
  const reader = currencyCode
    ? READERS.find((candidate) => candidate.currencyCode === currencyCode)
    : await findReader(labelledLines, readLine);
  if (!reader) return lines;

  const rereadLines = [...lines];
  for (const line of labelledLines) {
    const label = await readWords(line, reader, readLine);
    if (!label) continue;
    const keywordKinds = new Set([...line.keywordKinds, ...findKeywordKinds(label.text)]);
    const labelBlocks = [label, ...line.labelBlocks.slice(selectWordBlocks(line).length)];
    rereadLines[line.index] = {
      ...line,
      labelBlocks,
      keywordKinds,
      role: findLineRole(keywordKinds),
    };
  }
  return rereadLines;
}

/** Any model returns its own script with fair confidence, so only a keyword confirms one. */
async function findReader(
  lines: ReceiptLine[],
  readLine: LineReader
): Promise<ScriptReader | undefined> {
  const illegibleLines = lines.filter(
    (line) =>
      meanBy(selectWordBlocks(line), ({ confidence }) => confidence) < MIN_LEGIBLE_CONFIDENCE
  );
  if (illegibleLines.length < MIN_ILLEGIBLE_SHARE * lines.length) return undefined;
  for (const reader of READERS) {
    for (const line of sampleEvenly(illegibleLines.filter(isPriced), SCRIPT_SAMPLE_COUNT)) {
      const label = await readWords(line, reader, readLine);
      if (label && findKeywordKinds(label.text).size > 0) return reader;
    }
  }
  return undefined;
}

/** Leaves out the quantity and the unit price. */
function selectWordBlocks({ labelBlocks }: ReceiptLine): OcrBlock[] {
  return dropRightWhile(labelBlocks, ({ text }) => NUMBER_PATTERN.test(text));
}

async function readWords(
  line: ReceiptLine,
  { model, scriptPattern }: ScriptReader,
  readLine: LineReader
): Promise<OcrBlock | undefined> {
  const boxes = selectWordBlocks(line).map(({ box }) => box);
  const box = mergeBoxes(boxes);
  const glyphHeight = GLYPH_HEIGHT * meanBy(boxes, ({ height }) => height);
  const { text, confidence } = await readLine({ cropBox: box, glyphHeight }, model);
  const isLegible =
    confidence >= MIN_LABEL_CONFIDENCE && scriptPattern.test(text.replaceAll(' ', ''));
  return isLegible ? { text, confidence, box } : undefined;
}
