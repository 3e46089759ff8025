import type { ScanResponse } from '@core/api/scan';

import { extractReceipt } from './extractReceipt';
import { readAlignedLines } from './lines/readAlignedLines';
import { rereadLabels } from './lines/rereadLabels';
import { detectCurrency } from '../currency/detectCurrency';
import { createLineReader } from '../menu/recognition/createLineReader';
import type { LineRecognizer } from '../menu/recognition/LineRecognizer';
import { SECOND_PASS_TIMEOUT_MS } from '../menu/recognition/recognitionSettings';
import type { OcrPage } from '../OcrPage';

/** Extracts a receipt after a second pass over its labels, whose script may reveal the currency. */
export async function readReceipt(
  page: OcrPage,
  { currencyCode, currencyHint }: { currencyCode?: string; currencyHint?: string },
  recognizer: LineRecognizer
): Promise<Pick<ScanResponse, 'items' | 'totals' | 'sourceCurrency'>> {
  const readLine = createLineReader(page, recognizer, AbortSignal.timeout(SECOND_PASS_TIMEOUT_MS));
  const firstPassLines = readAlignedLines(page.blocks, currencyCode);
  const lines = await rereadLabels(firstPassLines, readLine, currencyCode);
  const labelBlocks = lines.flatMap((line) => line.labelBlocks);
  const sourceCurrency = currencyCode ?? detectCurrency(labelBlocks, currencyHint);
  return { ...extractReceipt(lines, currencyCode), sourceCurrency };
}
