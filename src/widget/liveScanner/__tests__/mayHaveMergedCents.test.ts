import { TEST_RATES } from '@test/app/mockServer';
import { createTextBlocks } from '@test/createFakeOcrEngine';

import { mayHaveMergedCents } from '../model/price/mayHaveMergedCents';
import { readLivePrice } from '../model/price/readLivePrice';

describe('mayHaveMergedCents', () => {
  it.each([
    ['$399', 'USD', true],
    ['5990', 'EUR', true],
    ['399.00', 'USD', false],
    ['399,-', 'EUR', false],
    ['5,990', 'USD', false],
    ['120', 'EUR', false],
    ['99', 'EUR', false],
    ['5990', 'JPY', false],
    ['199', 'THB', false],
  ])('for "%s" in %s is %s', (text, currencyCode, expected) => {
    const price = readLivePrice(createTextBlocks(text), currencyCode);

    expect(mayHaveMergedCents(price, currencyCode, TEST_RATES)).toBe(expected);
  });
});
