/** The words of one language. Each value is a comma-separated list. */
export interface KeywordSet {
  /** Names the final amount, where `total` may also name an intermediate sum. */
  due?: string;
  total: string;
  subtotal: string;
  /** An amount before tax. */
  net?: string;
  tax: string;
  /** Makes a total of a line that also names a tax or a charge, as in "Total incl. VAT". */
  included?: string;
  tip: string;
  service?: string;
  rounding?: string;
  discount?: string;
  cash: string;
  card?: string;
  change: string;
  /** The number of items. */
  count?: string;
  /** An amount that is not part of the bill: savings, points, a suggested tip. */
  note?: string;
  /** A heading of the item table. */
  column?: string;
  /** Other words that a receipt prints and a menu or a tag does not. */
  document?: string;
}

export type KeywordKind = keyof KeywordSet;
