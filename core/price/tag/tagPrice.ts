import type Big from 'big.js';

import type { PriceRole } from './roleKeywords';
import type { BoundingBox } from '../../api/scan';
import type { PrintedPrice } from '../printedPrice';
import type { TextBlock } from '../textBlock';

export interface TagPrice {
  amount: Big;
  box: BoundingBox;
  /** The product name for the first price, a caption such as "per kg" for the others, or empty. */
  label: string;
  labelBox?: BoundingBox;
  /** The currencies that the printed symbol can mean; empty without a symbol. */
  currencyCodes: readonly string[];
}

/** A number on a tag that may be one of its prices. */
export interface PriceCandidate extends Omit<PrintedPrice, 'start' | 'end'> {
  box: BoundingBox;
  /** The text that describes it: the rest of its line, or a nearby block that has a keyword. */
  caption: TextBlock;
  role?: PriceRole;
  /** Digits only, without a symbol or a separator, as in an article number or a year. */
  isBareInteger: boolean;
  /** One decimal and no symbol, as in a weight or in 16.1¢ without its sign. */
  isBareTenths: boolean;
}

/** Text on a tag that has no price. */
export interface TagPhrase extends TextBlock {
  role?: PriceRole;
}
