import { repairPriceText } from '../layout/repairPriceText';

it.each([
  ['980月', '980円'],
  ['九八O用', '九八〇円'],
  ['-五○用', '一五〇円'],
  ['7,409,40', '7,40/9,40'],
  ['150:000', '150.000'],
  ['18e', '18'],
  ['8e50', '8,50'],
  ['85un', '85'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(repairPriceText(text)).toBe(expected);
});

it.each(['12月', '1.234,50', '12:30', '三鲜汤'])('keeps "%s"', (text) => {
  expect(repairPriceText(text)).toBe(text);
});
