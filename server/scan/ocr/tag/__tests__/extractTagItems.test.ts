import { extractTagItems } from '../extractTagItems';
import { restoreSmallDigits } from '../restoreSmallDigits';

const PRICE_BOX = { x: 0, y: 0, width: 220, height: 120 };
const LARGE_GLYPHS = [
  { x: 10, y: 10, width: 45, height: 100 },
  { x: 70, y: 10, width: 45, height: 100 },
];
const RAISED_GLYPHS = [
  { x: 130, y: 10, width: 25, height: 45 },
  { x: 165, y: 10, width: 25, height: 45 },
];

/** Glyphs are rectangles. The recognizer returns `readings` in order: small print, then large. */
function createPage({
  blocks,
  glyphs = [...LARGE_GLYPHS, ...RAISED_GLYPHS],
  inkLevel = 0,
  readings = ['90', '59'],
  confidence = 1,
}) {
  const isInk = (x, y) =>
    glyphs.some(
      (box) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height
    );
  const remainingReadings = [...readings];
  return {
    blocks: blocks.map((block) => ({ box: PRICE_BOX, confidence: 1, ...block })),
    cropRegion(box) {
      const [width, height] = [Math.round(box.width), Math.round(box.height)];
      const data = new Uint8Array(width * height * 3).fill(255 - inkLevel);
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          const offset = 3 * (y * width + x);
          if (isInk(box.x + x, box.y + y)) data.fill(inkLevel, offset, offset + 3);
        }
      }
      return { data, width, height };
    },
    recognizeLine: async () => ({ text: remainingReadings.shift() ?? '', confidence }),
  };
}

async function extractAmounts(page) {
  return extractTagItems(await restoreSmallDigits(page)).map(({ amount }) => amount);
}

describe('extractTagItems', () => {
  it.each(['5990', '590', '59', '59°'])(
    'separates the raised cents of a price read as %s',
    async (text) => {
      expect(await extractAmounts(createPage({ blocks: [{ text }] }))).toEqual([59.9]);
    }
  );

  it('separates cents in light print on a dark tag', async () => {
    const page = createPage({ blocks: [{ text: '5990' }], inkLevel: 255 });

    expect(await extractAmounts(page)).toEqual([59.9]);
  });

  it('accepts a widened digit that is read as its full-width form', async () => {
    const page = createPage({ blocks: [{ text: '5990' }], readings: ['90', '5９'] });

    expect(await extractAmounts(page)).toEqual([59.9]);
  });

  it('keeps an integer whose digits have one size', async () => {
    const glyphs = [...LARGE_GLYPHS, ...RAISED_GLYPHS.map((box) => ({ ...box, height: 100 }))];

    expect(await extractAmounts(createPage({ blocks: [{ text: '5990' }], glyphs }))).toEqual([
      5990,
    ]);
  });

  it('keeps an integer that is followed by small letters', async () => {
    const page = createPage({ blocks: [{ text: '59kr' }], readings: ['kr', '59'] });

    expect(await extractAmounts(page)).toEqual([59]);
  });

  it('reads three small digits as a group of thousands', async () => {
    const page = createPage({ blocks: [{ text: 'Rp59' }], readings: ['900', 'Rp59'] });

    expect(await extractAmounts(page)).toEqual([59900]);
  });

  it('does not repeat small digits that are also a block of their own', async () => {
    const smallBlock = { text: '.900', box: { x: 125, y: 5, width: 70, height: 55 } };
    const page = createPage({ blocks: [{ text: '59' }, smallBlock], readings: ['900', '59'] });

    expect(await extractAmounts(page)).toEqual([59900]);
  });

  it('finds the integer when only the cents were detected', async () => {
    const centsBlock = { text: '90', box: { x: 125, y: 5, width: 70, height: 55 } };
    const glyphs = [LARGE_GLYPHS[1], ...RAISED_GLYPHS];

    const page = createPage({ blocks: [centsBlock], glyphs, readings: ['90', '4'] });

    expect(await extractAmounts(page)).toEqual([4.9]);
  });

  it('keeps an integer whose first digit touches the previous line', async () => {
    const glyphs = [
      { x: 10, y: -40, width: 45, height: 150 },
      { x: 70, y: 10, width: 45, height: 100 },
      { x: 130, y: 10, width: 45, height: 100 },
    ];

    const page = createPage({ blocks: [{ text: '279' }], glyphs, readings: ['79', '2'] });

    expect(await extractAmounts(page)).toEqual([279]);
  });

  it('keeps an integer whose first digit touches the print below it', async () => {
    const glyphs = [
      { x: 10, y: 10, width: 45, height: 240 },
      { x: 70, y: 10, width: 45, height: 140 },
      { x: 130, y: 10, width: 45, height: 140 },
    ];

    const page = createPage({ blocks: [{ text: '279' }], glyphs, readings: ['79', '2'] });

    expect(await extractAmounts(page)).toEqual([279]);
  });

  it('does not replace a printed decimal with uncertain cents', async () => {
    const page = createPage({
      blocks: [{ text: '42.5' }],
      readings: ['59', '42'],
      confidence: 0.4,
    });

    expect(await extractAmounts(page)).toEqual([42.5]);
  });

  it('returns no price when an integer ends with small digits that it cannot separate', async () => {
    const page = createPage({ blocks: [{ text: '5993' }], readings: ['3'] });

    expect(await extractAmounts(page)).toEqual([]);
  });

  it.each([
    ['90', [59.9]],
    ['900', []],
  ])('with the small digits %s, reads an uncertain block as %j', async (smallDigits, expected) => {
    const page = createPage({
      blocks: [{ text: '5990', confidence: 0.6 }],
      readings: [smallDigits, '59'],
    });

    expect(await extractAmounts(page)).toEqual(expected);
  });

  it('omits an uncertain second price', () => {
    const items = extractTagItems([
      { text: '59.90', confidence: 1, box: PRICE_BOX },
      { text: '5.51', confidence: 0.6, box: { x: 0, y: 130, width: 60, height: 30 } },
    ]);

    expect(items).toMatchObject([{ amount: 59.9 }]);
  });

  it('returns no price rather than an uncertain integer', async () => {
    const page = createPage({ blocks: [{ text: '5990', confidence: 0.7 }], readings: [] });

    expect(await extractAmounts(page)).toEqual([]);
  });

  it.each([
    [0.95, 'Red quinoa'],
    [0.6, ''],
  ])('labels the price with a name of confidence %d as "%s"', async (confidence, expected) => {
    const name = { text: 'Red quinoa', confidence, box: { x: 0, y: -50, width: 200, height: 40 } };

    const [item] = extractTagItems([name, { text: '59.90', confidence: 1, box: PRICE_BOX }]);

    expect(item.label).toBe(expected);
  });
});
