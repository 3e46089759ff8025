import { joinBlocks } from '@core/price/joinBlocks';

import type { OcrBlock } from '../../OcrPage';
import { findKeywordKinds } from '../keywords/findKeywordKinds';

const FINAL_AMOUNT_PATTERN = /\d[.,]\d+[^\d%]{0,2}$/;
const LABEL_AND_NUMBER_PATTERN = /^\p{L}\D*\d[^%]*$/u;

/** Splits a row such as "Total 19.00  Cash 20.00" into one row for each label. */
export function splitLabelledPairs(row: OcrBlock[]): OcrBlock[][] {
  const splitIndex = row.findIndex((_, index) => {
    const left = joinBlocks(row.slice(0, index)).text;
    const right = joinBlocks(row.slice(index)).text;
    return (
      FINAL_AMOUNT_PATTERN.test(left) &&
      LABEL_AND_NUMBER_PATTERN.test(right) &&
      [left, right].every((text) => findKeywordKinds(text).size > 0)
    );
  });
  if (splitIndex < 0) return [row];
  return [row.slice(0, splitIndex), ...splitLabelledPairs(row.slice(splitIndex))];
}
