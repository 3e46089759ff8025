import { cleanLabel } from '../cleanLabel';

it.each([
  ['a bullet', '- Tiramisù', 'Tiramisù'],
  ['an item number', '41. Gulaschsuppe', 'Gulaschsuppe'],
  ['a leader', 'Phở bò . . . .', 'Phở bò'],
  ['a speck between spaced letters', '소 . 주', '소주'],
  ['text without letters', '00', ''],
  ['allergen codes', 'Schnitzel1,3', 'Schnitzel'],
  ['Latin letter spacing', 'P I Z Z E', 'PIZZE'],
  ['spaces between Japanese characters', '醤油 ラー メン', '醤油ラーメン'],
])('removes %s', (_, text, expected) => {
  expect(cleanLabel(text)).toBe(expected);
});

it.each(['4 formaggi', '0,5 l Pils', 'Salad (V)', '불고기 덮밥', 'コーヒー', 'ไก่'])(
  'keeps "%s"',
  (text) => {
    expect(cleanLabel(text)).toBe(text);
  }
);
