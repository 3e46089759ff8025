import { resolveTargetLanguage } from '../resolveTargetLanguage';

it.each([
  ['de', 'de'],
  ['es-MX', 'es'],
  ['zh-Hant-TW', 'zh'],
])('resolves %s to the target %s', (languageTag, expected) => {
  expect(resolveTargetLanguage(languageTag)).toBe(expected);
});

it.each(['ko', 'pt-BR', ''])('falls back to English for "%s"', (languageTag) => {
  expect(resolveTargetLanguage(languageTag)).toBe('en');
});
