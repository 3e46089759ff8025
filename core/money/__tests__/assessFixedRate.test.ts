import Big from 'big.js';

import { assessFixedRate } from '../assessFixedRate';

it.each([
  ['140', '151.3', 'plausible'],
  ['0.0068', '151.3', 'reversed'],
  ['0.9', '1.09', 'reversed'],
  ['1480', '151.3', 'implausible'],
])(
  'assesses the fixed rate %s against the market rate %s as %s',
  (fixedRate, marketRate, expected) => {
    expect(assessFixedRate(new Big(fixedRate), new Big(marketRate))).toBe(expected);
  }
);
