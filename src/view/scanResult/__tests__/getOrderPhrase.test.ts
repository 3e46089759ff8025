import { SOURCE_LANGUAGES } from '../../../../server/scan/glossary/sourceLanguages';
import { getOrderPhrase } from '../model/order/getOrderPhrase';

it.each(SOURCE_LANGUAGES)('has a phrase for a menu in %s', (sourceLanguage) => {
  expect(getOrderPhrase({ sourceLanguage, pair: { from: 'EUR' } }).language).toBe(sourceLanguage);
});

it.each([
  ['zh-Hant', 'TWD', 'zh'],
  ['ka', 'GEL', 'en'],
  [null, 'THB', 'th'],
  [null, 'EUR', 'en'],
])('addresses staff for language %s and currency %s in %s', (sourceLanguage, from, expected) => {
  expect(getOrderPhrase({ sourceLanguage, pair: { from } }).language).toBe(expected);
});
