import { getOcrScript } from '../model/camera/getOcrScript';

describe('getOcrScript', () => {
  it.each([
    ['JPY', 'japanese'],
    ['CNY', 'chinese'],
    ['TWD', 'chinese'],
    ['KRW', 'korean'],
    ['NPR', 'devanagari'],
    ['EUR', 'latin'],
    ['THB', 'latin'],
  ])('reads %s with the %s recognizer', (currencyCode, expectedScript) => {
    expect(getOcrScript(currencyCode)).toBe(expectedScript);
  });
});
