const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const LINE_PITCH = 26;
const PAGE_WIDTH = 600;

/** Lays out rows as OCR blocks. `|` separates the cells, and the last of several is right-aligned. */
export function createPrintedRows(rows: string[], confidence = 0.99) {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((cell, cellIndex, cells) => {
      const text = cell.trim();
      const width = Math.max(text.length, 1) * CHARACTER_WIDTH;
      const isRightAligned = cellIndex > 0 && cellIndex === cells.length - 1;
      const column = cells.slice(0, cellIndex).join('   ').length + cellIndex;
      const x = isRightAligned ? PAGE_WIDTH - width : column * CHARACTER_WIDTH;
      return { text, confidence, box: { x, y: rowIndex * LINE_PITCH, width, height: LINE_HEIGHT } };
    })
  );
}
