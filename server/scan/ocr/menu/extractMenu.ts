import type { ScanResponse } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';
import type { TextBlock } from '@core/price/textBlock';

import { findMenuEntries } from './layout/findMenuEntries';
import type { MenuPage } from './MenuEntry';
import type { CurrencyClues } from './recognition/chooseReader';
import { createLineReader } from './recognition/createLineReader';
import type { LineRecognizer } from './recognition/LineRecognizer';
import { listCurrencyEvidence } from './recognition/listCurrencyEvidence';
import { readMenuText } from './recognition/readMenuText';
import { SECOND_PASS_TIMEOUT_MS } from './recognition/recognitionSettings';
import { completeNames } from './segmentation/completeNames';
import { segmentPage } from './segmentation/segmentPage';
import { createMenuItem } from './translation/createMenuItem';
import { resolveTargetLanguage } from '../../glossary/resolveTargetLanguage';

interface MenuOptions extends CurrencyClues {
  /** The BCP 47 tag of the language to translate into. */
  language: string;
}

interface Menu extends Pick<ScanResponse, 'items' | 'sourceLanguage' | 'translationLanguage'> {
  /** The text of the page after the second pass, as evidence for the currency. */
  blocks: TextBlock[];
}

/**
 * Reads and translates the dishes of a menu. Boxes are in the pixels of `originalPage`.
 * When `secondPassSignal` aborts, every price is still returned.
 */
export async function extractMenu(
  originalPage: MenuPage,
  options: MenuOptions,
  lineRecognizer: LineRecognizer,
  secondPassSignal: AbortSignal = AbortSignal.timeout(SECOND_PASS_TIMEOUT_MS)
): Promise<Menu> {
  const page = await segmentPage(originalPage);
  const entries = completeNames(page, findMenuEntries(page.blocks, options.currencyCode));
  const readLine = createLineReader(page, lineRecognizer, secondPassSignal);
  const menuText = await readMenuText(entries, options, readLine);

  const languages = {
    source: menuText.sourceLanguage,
    target: resolveTargetLanguage(options.language),
  };
  return {
    items: entries.map((entry) => ({
      ...createMenuItem(entry, menuText.labels, languages),
      labelBoundingBox:
        entry.name &&
        page.mapToOriginal(mergeBoxes([entry.name.box, (entry.continuation ?? entry.name).box])),
      priceBoundingBox: page.mapToOriginal(entry.price.box),
    })),
    sourceLanguage: languages.source,
    translationLanguage: languages.target,
    blocks: listCurrencyEvidence(page.blocks, entries, menuText),
  };
}
