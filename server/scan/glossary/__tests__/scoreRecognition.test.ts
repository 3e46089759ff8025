import { scoreRecognition } from '../scoreRecognition';
import { SOURCE_LANGUAGES } from '../sourceLanguages';

it('scores a text of known terms as 1', () => {
  expect(scoreRecognition('Zuppa di pesce', 'it')).toBe(1);
});

it('scores the share of known letters', () => {
  expect(scoreRecognition('Zuppa Xqzwk', 'it')).toBe(0.5);
});

it('counts a loanword half', () => {
  expect(scoreRecognition('Chicken', 'th')).toBe(0.5);
});

it.each(['', '12.50', 'xqzw kjhg'])('scores "%s" as 0', (text) => {
  expect(scoreRecognition(text, 'it')).toBe(0);
});

it.each([
  ['Pollo asado con patatas', 'es'],
  ['Pollo arrosto con patate', 'it'],
  ['Frango assado com batatas', 'pt'],
  ['Poulet roti et legumes', 'fr'],
  ['Hahnchen mit Gemuse', 'de'],
  ['Com chien hai san', 'vi'],
  ['Ayam bakar madu', 'id'],
  ['青椒炒鸡蛋', 'zh'],
  ['鸡の照り烧き', 'ja'],
])('scores %s highest in %s', (text, expected) => {
  const scores = SOURCE_LANGUAGES.map((language) => scoreRecognition(text, language));

  const bestLanguages = SOURCE_LANGUAGES.filter(
    (_, index) => scores[index] === Math.max(...scores)
  );

  expect(bestLanguages).toEqual([expected]);
});

it('scores a correct reading above one with an OCR error', () => {
  expect(scoreRecognition('비빔밥', 'ko')).toBeGreaterThan(scoreRecognition('비범밥', 'ko'));
});
