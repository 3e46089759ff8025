import { applyAmountEdit } from '../applyAmountEdit';

function typeKeys(keys, locale) {
  return [...keys].reduce((text, key) => applyAmountEdit(text, text + key, locale), '');
}

it.each([
  ['1.085', 'de-DE', '1,085'],
  ['1,085', 'en-US', '1.085'],
])('turns the separator key of "%s" into the decimal mark of %s', (keys, locale, expected) => {
  expect(typeKeys(keys, locale)).toBe(expected);
});

it('ignores a second decimal mark', () => {
  expect(typeKeys('1.2.3', 'en-US')).toBe('1.23');
});

it('converts typed Arabic-Indic digits', () => {
  expect(typeKeys('٣٥', 'en-US')).toBe('35');
});

it.each([
  ['€ 4.321,09', 'en-US', '4321.09'],
  ['1,250', 'en-US', '1250'],
  ['1,250', 'de-DE', '1,250'],
])('reads the pasted text "%s" in %s as %s', (pastedText, locale, expected) => {
  expect(applyAmountEdit('100', pastedText, locale)).toBe(expected);
});

it.each([
  ['2,000', '25000', 'en-US'],
  ['2.000', '25000', 'de-DE'],
])(
  'reads "%s" pasted over the similar text "%s" in %s as 2000',
  (pastedText, previousText, locale) => {
    expect(applyAmountEdit(previousText, pastedText, locale)).toBe('2000');
  }
);

it('keeps a trailing zero when two keystrokes arrive as one edit', () => {
  expect(applyAmountEdit('1', '1.0', 'en-US')).toBe('1.0');
});

it('accepts a digit that is typed before the field shows the converted decimal mark', () => {
  expect(applyAmountEdit('1,08', '1.085', 'de-DE')).toBe('1,085');
});

it('starts a fraction when a separator key replaces the selected text', () => {
  expect(applyAmountEdit('100', ',', 'en-US')).toBe('.');
});

it('keeps twelve decimals of a longer fraction', () => {
  expect(applyAmountEdit('', '0.0066093853271646', 'en-US')).toBe('0.006609385327');
});

it('allows an empty field', () => {
  expect(applyAmountEdit('100', '', 'en-US')).toBe('');
});

it('rejects a sixteenth integer digit', () => {
  expect(applyAmountEdit('9'.repeat(15), '9'.repeat(16), 'en-US')).toBeNull();
});

it('rejects pasted text without a number', () => {
  expect(applyAmountEdit('100', 'abc', 'en-US')).toBeNull();
});
