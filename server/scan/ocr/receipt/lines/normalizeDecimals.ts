import { maxBy } from 'es-toolkit';

import { joinBlocks } from '@core/price/joinBlocks';
import type { TextBlock } from '@core/price/textBlock';

const DECIMAL_SEPARATORS = ['.', ','];
const FINAL_WHOLE_AMOUNT_PATTERN = /(?:\d[.,]\d{3}|[$¥]\d+)\D{0,4}$/;
const MISREAD_SEPARATOR_PATTERN = /(?<=^\D{0,3}\d{1,4})[ :;](?=\d\d$)/;

/** Returns the separator that most rows end with, or nothing when most amounts are whole. */
export function findDecimalSeparator(rows: TextBlock[][]): string | undefined {
  const texts = rows.map((row) => joinBlocks(row).text);
  const countRows = (pattern: RegExp): number => texts.filter((text) => pattern.test(text)).length;
  const countDecimalRows = (separators: string): number =>
    countRows(new RegExp(`\\d[${separators}]\\d\\d?[^\\d%]{0,4}$`));
  if (countDecimalRows('.,') <= countRows(FINAL_WHOLE_AMOUNT_PATTERN)) return undefined;
  return maxBy(DECIMAL_SEPARATORS, countDecimalRows);
}

/** Gives the last amount of `row` two decimals. A further digit is a misread symbol or tax class. */
export function normalizeDecimals(row: TextBlock[], separator: string): TextBlock[] {
  const lastBlock = row.at(-1);
  if (!lastBlock) return row;
  const text = lastBlock.text
    .replace(new RegExp(`(?<=\\d[${separator}]\\d\\d)\\d{1,3}%?$`), '')
    .replace(MISREAD_SEPARATOR_PATTERN, separator);
  return row.with(-1, { ...lastBlock, text });
}
