import { maxBy } from 'es-toolkit';

import { joinBlocks } from '@core/price/joinBlocks';

import type { OcrBlock } from '../../OcrPage';

const DECIMAL_SEPARATORS = '.,';
const FINAL_WHOLE_AMOUNT_PATTERN = /(?:\d[.,]\d{3}|[$¥]\d+)\D{0,4}$/;
const MISREAD_SEPARATOR_PATTERN = /(?<=^\D{0,3}\d{1,4})[ :;](?=\d\d$)/;

/**
 * Where most rows end with two decimals, gives every row's last amount two. A further digit is a
 * misread symbol or tax class, and would make the amount 1,000 times as large.
 */
export function normalizeDecimals(rows: OcrBlock[][]): OcrBlock[][] {
  const separator = findDecimalSeparator(rows.map((row) => joinBlocks(row).text));
  if (!separator) return rows;
  const extraDigitsPattern = new RegExp(`(?<=\\d[${separator}]\\d\\d)(?:\\d{1,3}|\\d\\d%)$`);
  const normalizeText = (text: string): string =>
    text.replace(extraDigitsPattern, '').replace(MISREAD_SEPARATOR_PATTERN, separator);
  return rows.map((row) => {
    const lastBlock = row.findLast(({ text }) => /\d/.test(text));
    return row.map((block) =>
      block === lastBlock ? { ...block, text: normalizeText(block.text) } : block
    );
  });
}

function findDecimalSeparator(rowTexts: string[]): string | undefined {
  const countRows = (pattern: RegExp): number =>
    rowTexts.filter((text) => pattern.test(text)).length;
  const countDecimalRows = (separators: string): number =>
    countRows(new RegExp(`\\d[${separators}]\\d\\d?[^\\d%]{0,4}$`));
  if (countDecimalRows(DECIMAL_SEPARATORS) <= countRows(FINAL_WHOLE_AMOUNT_PATTERN))
    return undefined;
  return maxBy([...DECIMAL_SEPARATORS], countDecimalRows);
}
