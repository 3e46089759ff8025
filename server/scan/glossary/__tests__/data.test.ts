import { APP_LANGUAGES } from '@core/languages';

import { readGlossary } from '../lexicon/readGlossary';
import { SOURCE_LANGUAGES } from '../sourceLanguages';
import { translateLabel } from '../translateLabel';

const { terms, vocabulary, dishes } = readGlossary();
const localRows = [...vocabulary, ...dishes];

const ASIAN_SCRIPT_PATTERNS = {
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー〆]/gu,
  zh: /\p{Script=Han}/gu,
  ko: /[\p{Script=Hangul}大中小]/gu,
  th: /\p{Script=Thai}/gu,
};

function listEnglishNames(rows) {
  return rows.map((row) => row.entry.translations.en);
}

function listTexts(language) {
  return [...terms, ...localRows].flatMap((row) => [
    ...row.synonyms[language],
    ...(row.language === language ? row.names : []),
  ]);
}

function findDuplicates(texts) {
  return texts.filter((text, index) => texts.indexOf(text) !== index);
}

it('has at least 450 shared terms', () => {
  expect(terms.length).toBeGreaterThanOrEqual(450);
});

it('has at least 450 named dishes', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(450);
});

it.each(SOURCE_LANGUAGES)('has every shared term in %s', (language) => {
  const incompleteRows = terms.filter((row) => row.synonyms[language].length === 0);

  expect(listEnglishNames(incompleteRows)).toEqual([]);
});

it.each(APP_LANGUAGES)('translates every dish and local word into %s', (language) => {
  const incompleteRows = localRows.filter(
    ({ entry }) => entry.role !== 'filler' && !entry.translations[language]
  );

  expect(listEnglishNames(incompleteRows)).toEqual([]);
});

it('names every dish and local word in its own language', () => {
  const unnamedRows = localRows.filter((row) => !row.language || row.names.length === 0);

  expect(listEnglishNames(unnamedRows)).toEqual([]);
});

it.each(SOURCE_LANGUAGES)('writes %s in its own script or in Latin letters', (language) => {
  const invalidTexts = listTexts(language).filter((text) =>
    /(?!\p{Script=Latin})\p{L}/u.test(text.replace(ASIAN_SCRIPT_PATTERNS[language] ?? '', ''))
  );

  expect(invalidTexts).toEqual([]);
});

it.each(SOURCE_LANGUAGES)('has no empty or padded spelling in %s', (language) => {
  expect(listTexts(language).filter((text) => !text || text !== text.trim())).toEqual([]);
});

it.each(SOURCE_LANGUAGES)('gives a spelling to one shared term only in %s', (language) => {
  expect(findDuplicates(terms.flatMap((row) => row.synonyms[language]))).toEqual([]);
});

it.each(SOURCE_LANGUAGES)('gives a name to one dish or local word only in %s', (language) => {
  const ownRows = localRows.filter((row) => row.language === language);

  expect(findDuplicates(ownRows.flatMap((row) => row.names))).toEqual([]);
});

it('describes every dish in one short line', () => {
  const invalidRows = dishes.filter(({ entry }) => !/^\p{Lu}.{10,79}$/u.test(entry.description));

  expect(listEnglishNames(invalidRows)).toEqual([]);
});

it('makes no allergen or diet promise in a description', () => {
  const promisePattern =
    /allerg|-free|free of|\b(safe|suitable|no|vegan|vegetarian|halal|kosher)\b/i;

  const invalidRows = dishes.filter(({ entry }) => promisePattern.test(entry.description));

  expect(listEnglishNames(invalidRows)).toEqual([]);
});

it('recognizes every name of every dish', () => {
  const unrecognizedNames = dishes.flatMap(({ names, language, entry }) =>
    names.filter((name) => translateLabel(name, language, 'en')?.description !== entry.description)
  );

  expect(unrecognizedNames).toEqual([]);
});
