import { parseAmountInput } from '../parseAmountInput';

describe('parseAmountInput', () => {
  describe.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])('in %s', (locale) => {
    it.each([
      ['34,5', '34.5'],
      ['34.5', '34.5'],
      ['0.002175', '0.002175'],
      ['0,125', '0.125'],
      ['4.321,09', '4321.09'],
      ['4,321.09', '4321.09'],
      ['4 321.09', '4321.09'],
      ['€ 4.321,09', '4321.09'],
      ['1,234,567', '1234567'],
      ['۳۵۰۰', '3500'],
      ['65k', '65000'],
      ['12.', '12'],
      ['.5', '0.5'],
      ['007', '7'],
      ['12。5', '12.5'],
      ['= 0.002175', '0.002175'],
      [' 12\n', '12'],
      ['−5', '-5'],
      ['999999999999999.99', '999999999999999.99'],
    ])('reads "%s" as %s', (text, expected) => {
      expect(parseAmountInput(text, locale).toFixed()).toBe(expected);
    });
  });

  it.each([
    ['1,250', 'en-US', '1250'],
    ['1,250', 'de-DE', '1.25'],
    ['1.250', 'en-US', '1.25'],
    ['1.250', 'de-DE', '1250'],
  ])('reads the ambiguous "%s" in %s as %s', (text, locale, expected) => {
    expect(parseAmountInput(text, locale).toFixed()).toBe(expected);
  });

  it('ignores the text direction marks that a calculator app copies with its result', () => {
    expect(parseAmountInput('\u202d1.085\u202c', 'en-US').toFixed()).toBe('1.085');
  });

  it.each(['', ' ', 'abc', '.', '-', '1.2.3', '1e5', '5 or 6'])('rejects "%s"', (text) => {
    expect(parseAmountInput(text, 'en-US')).toBeNull();
  });

  it('rejects 16 integer digits', () => {
    expect(parseAmountInput('1000000000000000', 'en-US')).toBeNull();
  });
});
