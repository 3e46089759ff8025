import { normalizeCharacters } from '../normalizeCharacters';

describe('normalizeCharacters', () => {
  it.each([
    ['￥２，４８０', '¥2,480'],
    ['٣٥٫٥٠', '35.50'],
    ['−1\u202f200', '-1 200'],
  ])('replaces %s with %s', (text, expected) => {
    expect(normalizeCharacters(text)).toBe(expected);
  });

  it('keeps superscripts', () => {
    expect(normalizeCharacters('12⁹⁹')).toBe('12⁹⁹');
  });
});
