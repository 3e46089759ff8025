import { createPrintedRows } from '@test/server/createPrintedRows';

import { readAlignedLines } from '../lines/readAlignedLines';

const ROWS = ['Tea|4.00', 'Bun|3.00', 'Total|7.00', 'Cash|20.00', 'Change|13.00'];

it.each([
  ['level with their labels', 0],
  ['nearer to the labels above their own', -16],
])('pairs amounts that are %s', (_, offset) => {
  const blocks = createPrintedRows(ROWS).map((block) =>
    /\d/.test(block.text) ? { ...block, box: { ...block.box, y: block.box.y + offset } } : block
  );

  const texts = readAlignedLines(blocks).map(({ text }) => text);

  expect(texts).toEqual(['Tea 4.00', 'Bun 3.00', 'Total 7.00', 'Cash 20.00', 'Change 13.00']);
});
