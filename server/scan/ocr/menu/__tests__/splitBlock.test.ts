import { sampleRegion } from '../../engine/sampleRegion';
import { splitBlock } from '../segmentation/splitBlock';

const ADVANCE = 11;
const PAGE_HEIGHT = 40;
const BASELINE = 30;
const MARK_SIZES = { '#': [10, 20], $: [10, 25], '.': [3, 3], ' ': [0, 0] };

/** Draws `marks` as rectangles and splits them. The recognizer returns `rereadTexts` in turn. */
async function splitMarks(marks, text, rereadTexts = []) {
  const width = (marks.length + 2) * ADVANCE;
  const image = {
    width,
    height: PAGE_HEIGHT,
    data: new Uint8Array(width * PAGE_HEIGHT * 3).fill(255),
  };
  for (const [index, mark] of [...marks].entries()) {
    const [markWidth, markHeight] = MARK_SIZES[mark];
    for (let y = BASELINE - markHeight; y < BASELINE; y++) {
      const start = y * width + (index + 1) * ADVANCE;
      image.data.fill(0, 3 * start, 3 * (start + markWidth));
    }
  }
  const page = {
    cropRegion: (box) => {
      const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      return sampleRegion(image, { ...box, center, angle: 0 }, box);
    },
    recognizeLine: async () => ({ text: rereadTexts.shift(), confidence: 0.99 }),
  };
  const cells = await splitBlock(page, {
    text,
    confidence: 0.99,
    box: { x: 0, y: 0, width, height: PAGE_HEIGHT },
  });
  return cells.map((cell) => cell.text);
}

it('reads the two sides of a leader separately', async () => {
  expect(await splitMarks('####.....##', 'Soup..1.2', ['Soup', '12'])).toEqual(['Soup', '12']);
});

it('does not split a price at its decimal mark', async () => {
  expect(await splitMarks('##.##', '12.50')).toEqual(['12.50']);
});

it('keeps a price with a wide thousands space in one cell', async () => {
  expect(await splitMarks('#  ###', '1200', ['1', '200'])).toEqual(['1 200']);
});

it('separates two sizes of three digits each', async () => {
  expect(await splitMarks('###  ###', '120150', ['120', '150'])).toEqual(['120', '150']);
});

it('marks the cents when the unread glyph precedes the last two digits', async () => {
  expect(await splitMarks('####', '850', ['8', '8'])).toEqual(['8,50']);
});

it('keeps an integer when the unread glyph follows it', async () => {
  expect(await splitMarks('####', '850', ['85'])).toEqual(['850']);
});

it('does not take the digits after a taller symbol for raised cents', async () => {
  expect(await splitMarks('$###', '$460', ['60', '$4'])).toEqual(['$460']);
});
