import { createTextBlocks } from '@test/createFakeOcrEngine';

import { addFramePrice, INITIAL_AGREEMENT } from '../model/price/frameAgreement';
import { readLivePrice } from '../model/price/readLivePrice';

function addFrames(texts, agreement = INITIAL_AGREEMENT) {
  const prices = texts.map((text) => readLivePrice(createTextBlocks(text), 'EUR'));
  return prices.reduce(addFramePrice, agreement);
}

describe('addFramePrice', () => {
  it.each([
    ['ignores a single frame', ['12.50'], undefined],
    ['ignores frames that disagree', ['12.50', '72.50', '12.50'], undefined],
    ['accepts two consecutive frames', ['12.50', '12,50'], '12.5'],
    ['keeps the price through a misread frame', ['12.50', '12.50', '72.50'], '12.5'],
    ['keeps the price through two empty frames', ['12.50', '12.50', '', ''], '12.5'],
    ['clears the price after three empty frames', ['12.50', '12.50', '', '', ''], undefined],
    [
      'clears the price after three other prices',
      ['12.50', '12.50', '1.10', '2.20', '3.30'],
      undefined,
    ],
    ['replaces the price after two frames of another', ['12.50', '12.50', '8.00', '8.00'], '8'],
    ['keeps cents that later frames merge', ['59.90', '59.90', '5990', '5990', '5990'], '59.9'],
    ['ignores cents that only one frame has', ['5990', '5990', '59.90', '5990', '5990'], '5990'],
    ['accepts a separated price 100 times as large', ['12.50', '12.50', '1.250', '1.250'], '1250'],
  ])('%s', (_description, texts, expectedAmount) => {
    expect(addFrames(texts).stablePrice?.amount.toFixed()).toBe(expectedAmount);
  });

  it.each([
    ['ignores a symbol in a single frame', ['12.50', '12.50', '฿12.50'], []],
    ['accepts a symbol in two consecutive frames', ['12.50', '฿12.50', '฿12.50'], ['THB']],
    ['keeps a symbol that later frames miss', ['฿12.50', '฿12.50', '12.50', '12.50'], ['THB']],
  ])('%s', (_description, texts, expectedCodes) => {
    expect(addFrames(texts).stablePrice.currencyCodes).toEqual(expectedCodes);
  });

  it('returns the same object while frames confirm the price', () => {
    const agreement = addFrames(['€12.50', '€12.50']);

    expect(addFrames(['€12.50'], agreement).stablePrice).toBe(agreement.stablePrice);
  });
});
