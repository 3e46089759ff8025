import type { LineReader } from './createLineReader';
import type { ScriptReader } from './readers';
import { readName } from './readName';
import { LANGUAGE_SAMPLE_COUNT, MIN_SCRIPT_SHARE } from './recognitionSettings';
import { sampleEvenly } from './sampleEvenly';
import type { RecognizedText } from '../../OcrPage';
import type { MenuLine } from '../MenuEntry';

/** Reads a sample of `lines` with `reader`. Returns no readings when too few are in its script. */
export async function tryScript(
  lines: MenuLine[],
  reader: ScriptReader,
  readLine: LineReader
): Promise<RecognizedText[]> {
  const readings: RecognizedText[] = [];
  for (const line of sampleEvenly(lines, LANGUAGE_SAMPLE_COUNT)) {
    readings.push(await readName(line, reader.model, readLine));
  }
  const scriptCount = readings.filter(({ text }) => reader.scriptPattern.test(text)).length;
  return scriptCount >= MIN_SCRIPT_SHARE * readings.length ? readings : [];
}
