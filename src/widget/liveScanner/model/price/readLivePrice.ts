import { readTagPrices } from '@core/price/tag/readTagPrices';
import type { TagPrice } from '@core/price/tag/tagPrice';
import type { TextBlock } from '@core/price/textBlock';

const NUMBER_PATTERN = /\d[\d.,]*/g;

export interface LivePrice extends Pick<TagPrice, 'amount' | 'label' | 'currencyCodes'> {
  /** False when the amount was read as one run of digits, such as `5990`. */
  hasSeparator: boolean;
}

/** Returns the price that a shopper pays, from the text of one frame. */
export function readLivePrice(blocks: TextBlock[], sourceCode: string): LivePrice | null {
  const [price] = readTagPrices(blocks, sourceCode);
  if (!price) return null;

  const { amount, label, currencyCodes } = price;
  const numberTexts = blocks.flatMap(({ text }): string[] => text.match(NUMBER_PATTERN) ?? []);
  return { amount, label, currencyCodes, hasSeparator: !numberTexts.includes(amount.toFixed(0)) };
}
