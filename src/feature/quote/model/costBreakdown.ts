import type Big from 'big.js';

import type { Quote } from '@core/money/quote';
import { createModalRoute } from '~/shared/lib/createModalRoute';

export interface Payment {
  /** In the source currency of `quote`. */
  amount: Big;
  quote: Quote;
}

export const costBreakdown = createModalRoute<Payment>('/cost-breakdown');
