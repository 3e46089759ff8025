import type { ScanKind, ScanRequest, ScanResponse, ScanResponseItem } from '@core/api/scan';

import { detectCurrency } from './currency/detectCurrency';
import { classifyKind } from './kind/classifyKind';
import { extractMenu } from './menu/extractMenu';
import type { LineRecognizer } from './menu/recognition/LineRecognizer';
import type { OcrPage } from './OcrPage';
import { readReceipt } from './receipt/readReceipt';
import { extractTag } from './tag/extractTag';

type ScanParameters = Pick<ScanRequest, 'kind' | 'language' | 'currencyHint'>;

const NO_TOTALS = { subtotal: null, tax: null, tip: null, total: null };

/** Turns the text of a photo into its kind, currency, items and totals. */
export async function interpretPage(
  page: OcrPage,
  { kind: requestedKind, language, currencyHint }: ScanParameters,
  lineRecognizer: LineRecognizer
): Promise<ScanResponse> {
  const sourceCurrency = detectCurrency(page.blocks, currencyHint);
  const currencyCode = sourceCurrency ?? undefined;
  const kind = requestedKind === 'auto' ? classifyKind(page.blocks, currencyCode) : requestedKind;

  const options = { language, currencyCode, currencyHint };
  const extractors: Record<ScanKind, () => Promise<Partial<ScanResponse>>> = {
    tag: () => extractTag(page, options, lineRecognizer),
    receipt: () => readReceipt(page, options, lineRecognizer),
    menu: async () => {
      const { blocks, ...menu } = await extractMenu(page, options, lineRecognizer);
      return { ...menu, sourceCurrency: detectCurrency(blocks, currencyHint) ?? sourceCurrency };
    },
  };
  const { items = [], ...scan } = await extractors[kind]();
  return {
    kind,
    sourceCurrency,
    totals: NO_TOTALS,
    ...scan,
    items: items.map((item) => locateItem(item, page)),
  };
}

function locateItem(item: ScanResponseItem, page: OcrPage): ScanResponseItem {
  return {
    ...item,
    labelBoundingBox: item.labelBoundingBox && page.locateInPhoto(item.labelBoundingBox),
    priceBoundingBox: item.priceBoundingBox && page.locateInPhoto(item.priceBoundingBox),
  };
}
