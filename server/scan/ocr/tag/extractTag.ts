import { difference } from 'es-toolkit';

import type { ScanResponse } from '@core/api/scan';
import { parsePrice } from '@core/price/parsePrice';

import { extractTagItems } from './extractTagItems';
import { restoreSmallDigits } from './restoreSmallDigits';
import { rereadBlocks } from './secondPass/rereadBlocks';
import type { TagPage } from './TagPage';
import { detectCurrency } from '../currency/detectCurrency';
import type { LineRecognizer } from '../menu/recognition/LineRecognizer';
import type { OcrBlock } from '../OcrPage';

/** The first pass reads ฿ as $, and 円 and 원 as 元. Those three rarely have decimals. */
const LOOKALIKE_CURRENCY_CODES = ['USD', 'CNY'];

function mayBeLookalike(blocks: OcrBlock[], currencyCode = ''): boolean {
  return (
    LOOKALIKE_CURRENCY_CODES.includes(currencyCode) &&
    !blocks.some(({ text }) => parsePrice(text)?.hasFraction)
  );
}

/** Reads a tag with both passes. `currencyCode` is the currency that the first pass shows. */
export async function extractTag(
  page: TagPage,
  { currencyCode, currencyHint }: { currencyCode?: string; currencyHint?: string },
  recognizer: LineRecognizer
): Promise<Pick<ScanResponse, 'items' | 'sourceCurrency'>> {
  const restoredBlocks = await restoreSmallDigits(page);
  const certainCode = mayBeLookalike(restoredBlocks, currencyCode) ? undefined : currencyCode;
  const blocks = await rereadBlocks({ ...page, blocks: restoredBlocks }, certainCode, recognizer);
  const sourceCode =
    certainCode ?? detectCurrency(difference(blocks, page.blocks), currencyHint) ?? currencyCode;
  return {
    sourceCurrency: sourceCode ?? null,
    items: extractTagItems(blocks, sourceCode),
  };
}
