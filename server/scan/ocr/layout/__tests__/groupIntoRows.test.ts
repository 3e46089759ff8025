import { groupIntoRows } from '../groupIntoRows';

function groupTexts(...blocks: [text: string, x: number, y: number, tilt?: number][]) {
  const rows = groupIntoRows(
    blocks.map(([text, x, y, tilt]) => ({ text, tilt, box: { x, y, width: 100, height: 20 } }))
  );
  return rows.map((row) => row.map(({ text }) => text).join(' '));
}

it('orders the rows from the top and their blocks from the left', () => {
  expect(groupTexts(['2.00', 400, 31], ['Bun', 0, 30], ['1.00', 400, 2], ['Tea', 0, 0])).toEqual([
    'Tea 1.00',
    'Bun 2.00',
  ]);
});

it('gives a price between two lines to the nearer one', () => {
  expect(groupTexts(['Tea', 0, 0], ['Bun', 0, 18], ['2.00', 400, 10])).toEqual(['Tea', 'Bun 2.00']);
});

it('follows lines that perspective tilts', () => {
  const rows = groupTexts(
    ['Tea', 0, 0, 0.06],
    ['1.00', 400, 24, 0.06],
    ['Bun', 0, 24, 0.06],
    ['2.00', 400, 48, 0.06]
  );

  expect(rows).toEqual(['Tea 1.00', 'Bun 2.00']);
});

it('returns no rows for no blocks', () => {
  expect(groupTexts()).toEqual([]);
});
