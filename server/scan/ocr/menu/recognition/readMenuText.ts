import { compact, uniq } from 'es-toolkit';

import { chooseReader, type CurrencyClues } from './chooseReader';
import type { LineReader } from './createLineReader';
import { LATIN_READERS } from './readers';
import { readLabel } from './readLabel';
import { readPriceSymbol } from './readPriceSymbol';
import { removeItemNumbers } from './removeItemNumbers';
import type { SourceLanguage } from '../../../glossary/sourceLanguages';
import type { MenuEntry, MenuLine } from '../MenuEntry';

export interface MenuText {
  sourceLanguage?: SourceLanguage;
  /** The text of each name and heading; '' for an illegible one. */
  labels: Map<MenuLine, string>;
  /** A currency symbol that the first pass omitted. */
  priceSymbol?: string;
}

/** Runs the second pass over `entries`, the most valuable lines first. It reads no amount. */
export async function readMenuText(
  entries: MenuEntry[],
  clues: CurrencyClues,
  readLine: LineReader
): Promise<MenuText> {
  const names = uniq(compact(entries.flatMap((entry) => [entry.name, entry.continuation])));
  const headings = uniq(compact(entries.map((entry) => entry.heading)));
  const prices = entries.map((entry) => entry.price);
  const isPricedInYen =
    clues.currencyCode === 'JPY' || prices.some(({ block }) => block.text.includes('円'));
  const reader = await chooseReader(names, { ...clues, isPricedInYen }, readLine);

  const isLatin = !reader || LATIN_READERS.includes(reader);
  const lacksSymbol = prices.every((price) => price.currencyCodes.length === 0);
  const priceSymbol =
    isLatin && lacksSymbol
      ? await readPriceSymbol(prices, reader?.model ?? 'eng', readLine)
      : undefined;

  const labels = new Map<MenuLine, string>();
  for (const line of [...names, ...headings])
    labels.set(line, await readLabel(line, reader, readLine));
  return { sourceLanguage: reader?.language, labels: removeItemNumbers(labels), priceSymbol };
}
