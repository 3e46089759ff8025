import { flattenObject } from 'es-toolkit';

import { RESOURCES } from '../resources';

const TRANSLATED_LANGUAGES = ['es', 'fr', 'de', 'ja', 'zh'];

function getMessages(language) {
  return flattenObject(RESOURCES[language].translation);
}

function getPlaceholders(message) {
  return [...new Set(String(message).match(/{{\w+}}/g))].sort().join();
}

it.each(TRANSLATED_LANGUAGES)('has every English key in %s', (language) => {
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const expectedKeys = Object.keys(getMessages('en')).filter(
    (key) => hasSingular || !key.endsWith('_one')
  );

  expect(Object.keys(getMessages(language)).sort()).toEqual(expectedKeys.sort());
});

it.each(TRANSLATED_LANGUAGES)('keeps the English placeholders in %s', (language) => {
  const englishMessages = getMessages('en');

  const mismatches = Object.entries(getMessages(language)).filter(
    ([key, message]) => getPlaceholders(message) !== getPlaceholders(englishMessages[key])
  );

  expect(mismatches).toEqual([]);
});
