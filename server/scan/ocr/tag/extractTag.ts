import type { ScanResponse } from '@core/api/scan';

import { extractTagItems } from './extractTagItems';
import { rereadBlocks } from './secondPass/rereadBlocks';
import type { TagPage } from './TagPage';
import { detectCurrency } from '../currency/detectCurrency';
import type { LineRecognizer } from '../menu/recognition/LineRecognizer';

/** Reads a tag with both passes. `currencyCode` is the currency that the first pass shows. */
export async function extractTag(
  page: TagPage,
  { currencyCode, currencyHint }: { currencyCode?: string; currencyHint?: string },
  recognizer: LineRecognizer
): Promise<Pick<ScanResponse, 'items' | 'sourceCurrency'>> {
  const blocks = await rereadBlocks(page, currencyCode, recognizer);
  const sourceCurrency = currencyCode ?? detectCurrency(blocks, currencyHint);
  const items = await extractTagItems({ ...page, blocks }, sourceCurrency ?? undefined);
  return { sourceCurrency, items };
}
