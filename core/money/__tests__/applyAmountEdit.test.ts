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
  ['1,250', 'de-DE', '1,25'],
])('reads the pasted text "%s" in %s as %s', (pastedText, locale, expected) => {
  expect(applyAmountEdit('100', pastedText, locale)).toBe(expected);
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
