import type Big from 'big.js';

import type { Quote } from '@core/money/quote';

/** An amount with its results, as the Convert screen shows them. */
export interface NewConversion {
  from: string;
  amount: Big;
  /** The calculator expression whose value is `amount`. */
  expression: string | null;
  /** One quote for each result, in the order of the rows. */
  quotes: Quote[];
}

export interface Conversion extends NewConversion {
  id: string;
  createdAt: Date;
}
