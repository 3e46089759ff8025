import { createPrintedRows } from '@test/server/createPrintedRows';

import { isMenu } from '../isMenu';
import { measurePriceHeights } from '../measurePriceHeights';

it.each([
  ['two dishes', 'Soup|6.00; Salad|7.50', true],
  ['two dishes that include tax', '天丼|980円(税込); 牛丼|650円(税込)', true],
  ['a price with and without tax', '緑茶; ¥500; (税込¥550)', false],
  ['a price and a unit price', 'Gouda; 9.98/kg; 4.99', false],
  ['a price and an article number', 'Gouda; 40112; 4.99', false],
])('judges equally large print with %s ("%s") as %s', (_description, rows, expected) => {
  const blocks = createPrintedRows(rows.split(';'));

  expect(isMenu(blocks, measurePriceHeights(blocks))).toBe(expected);
});
