import type Big from 'big.js';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** A price in a line of text. Its range includes the sign and the currency symbol. */
export interface PrintedPrice extends TextRange {
  /** In major units; negative when a minus sign is printed. */
  amount: Big;
  /** The currencies that the printed symbol can mean; empty without a symbol. */
  currencyCodes: readonly string[];
  /** Whether decimals, or a dash instead of them, are printed. */
  hasFraction: boolean;
}
