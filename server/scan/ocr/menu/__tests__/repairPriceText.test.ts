import { repairPriceText } from '../layout/repairPriceText';

it.each([
  ['980月', '980円'],
  ['九八O用', '九八〇円'],
  ['-五○用', '一五〇円'],
  ['7,409,40', '7,40/9,40'],
  ['150:000', '150.000'],
  ['18e', '18'],
  ['Lomo...C5000', 'Lomo...5000'],
  ['35.0000', '35.000'],
  ['0,331', '0,33l'],
  ['4. 50', '4.50'],
  ['38t', '38'],
  ['B180', '180'],
  ['Pizza/1,7/', 'Pizza'],
  ['8e50', '8,50'],
  ['85un', '85'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(repairPriceText(text)).toBe(expected);
});

it.each(['12月', '250g', '10,51', '45k', '7/11', '1.234,50', '12:30', '三鲜汤'])(
  'keeps "%s"',
  (text) => {
    expect(repairPriceText(text)).toBe(text);
  }
);
