const CELL_WIDTH = 10;
const ROW_PITCH = 32;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\uffef]/g;

const measureWidth = (text) => text.replace(WIDE_CHARACTER_PATTERN, '  ').length * CELL_WIDTH;

/** Returns the blocks of a menu drawn as text. Two spaces end a block, and `#` enlarges one. */
export function layOutBlocks(...rows) {
  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/(#?)(\S+(?: \S+)*)/g), ({ 1: marker, 2: text, index }) => ({
      text,
      confidence: 0.99,
      glyphHeight: marker ? 19 : 14,
      box: {
        x: measureWidth(row.slice(0, index)),
        y: rowIndex * ROW_PITCH,
        width: measureWidth(text),
        height: 20,
      },
    }))
  );
}
