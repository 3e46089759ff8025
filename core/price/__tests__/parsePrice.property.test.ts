import Big from 'big.js';
import fc from 'fast-check';

import { CURRENCIES } from '../../currency/catalog';
import { findPrices } from '../findPrices';
import { parsePrice } from '../parsePrice';

const SEED = 20270109;

const priceLikeText = fc.string({
  unit: fc.constantFrom(..."00123456789..,,  ':/-$€%kpzRx⁹⁵万千七〇円元角만원٫\u200f"),
  maxLength: 40,
});

describe('parsePrice', () => {
  it.each(CURRENCIES)('reads $code as formatted in $locale', ({ code, locale, decimals }) => {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: code,
      minimumFractionDigits: decimals,
    });
    const minorUnitCounts = fc.oneof(fc.nat(2000), fc.nat(2_000_000), fc.integer());

    fc.assert(
      fc.property(minorUnitCounts, (minorUnitCount) => {
        const amount = new Big(minorUnitCount).div(10 ** decimals).toNumber();

        expect(parsePrice(formatter.format(amount), code)?.amount.toNumber()).toBe(amount);
      }),
      { seed: SEED, numRuns: 50 }
    );
  });

  it('throws for no string', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), priceLikeText), (text) => {
        expect(() => parsePrice(text)).not.toThrow();
      }),
      { seed: SEED, numRuns: 3000 }
    );
  });
});

describe('findPrices', () => {
  it('returns ranges that are in order and do not overlap', () => {
    fc.assert(
      fc.property(priceLikeText, (text) => {
        const offsets = findPrices(text).flatMap(({ start, end }) => [start, end]);

        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }),
      { seed: SEED, numRuns: 3000 }
    );
  });
});
