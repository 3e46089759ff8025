import { sampleRegion } from '../../engine/sampleRegion';

export const ADVANCE = 11;
export const ROW_HEIGHT = 40;
const BASELINE = 30;
const MARK_SIZES = { '#': [10, 20], $: [10, 25], '.': [3, 3], '|': [7, 20], ' ': [0, 0] };

/** Draws each character of `rows` as a rectangle, after a margin of one. Returns a `cropRegion`. */
export function drawMarks(...rows) {
  const width = (Math.max(...rows.map((row) => row.length)) + 2) * ADVANCE;
  const height = rows.length * ROW_HEIGHT;
  const image = { width, height, data: new Uint8Array(width * height * 3).fill(255) };
  for (const [rowIndex, marks] of rows.entries()) {
    for (const [index, mark] of [...marks].entries()) {
      const [markWidth, markHeight] = MARK_SIZES[mark];
      for (let y = BASELINE - markHeight; y < BASELINE; y++) {
        const start = (rowIndex * ROW_HEIGHT + y) * width + (index + 1) * ADVANCE;
        image.data.fill(0, 3 * start, 3 * (start + markWidth));
      }
    }
  }
  return (box) => {
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    return sampleRegion(image, { ...box, center, angle: 0 }, box);
  };
}
