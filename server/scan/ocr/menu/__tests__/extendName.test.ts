import { ADVANCE, drawMarks, ROW_HEIGHT } from './drawMarks';
import { extendName } from '../segmentation/extendName';

function createName(rowIndex, columnIndex, columnCount) {
  const box = {
    x: columnIndex * ADVANCE,
    y: rowIndex * ROW_HEIGHT,
    width: (columnCount + 2) * ADVANCE,
    height: ROW_HEIGHT,
  };
  return { text: '', confidence: 0, glyphHeight: 20, box, cropBox: box };
}

/** Extends `name`, which lies on `marks`, above two names of eight marks. */
function extendAboveColumn(marks, name) {
  const page = { cropRegion: drawMarks(marks, '########', '########') };
  return extendName(page, name, [name, createName(1, 0, 8), createName(2, 0, 8)], []);
}

it('adds the undetected first letter of a letter-spaced name', () => {
  expect(extendAboveColumn('##    ##', createName(0, 6, 2)).box.x).toBe(7);
});

it('does not add ink beyond the edge of the column', () => {
  expect(extendAboveColumn('##          ##', createName(0, 0, 2)).box.width).toBe(44);
});

it('does not add a pictogram to a legible name', () => {
  const name = { ...createName(0, 0, 3), text: 'Tea', confidence: 0.99 };

  expect(extendAboveColumn('###   ##', name)).toBe(name);
});
