import { readUprightText } from '../readUprightText';

const COLUMNS = [0, 50, 100].map((x) => ({
  center: { x, y: 100 },
  width: 40,
  height: 200,
  angle: 0,
}));

/** Reads a column from the top as `text`, and a single glyph only at `glyphDegrees`. */
function createRecognizer(text: string, glyphDegrees: number) {
  return async ({ width, height, angle }) => {
    const legibleDegrees = width === height ? glyphDegrees : 90;
    const isLegible = Math.round((angle * 180) / Math.PI) === legibleDegrees;
    return isLegible ? { text, confidence: 0.95 } : { text: '', confidence: 0 };
  };
}

it('keeps a page of vertical Japanese upright', async () => {
  const { pageAngle } = await readUprightText(COLUMNS, createRecognizer('海鮮丼九百円', 0));

  expect(pageAngle).toBe(0);
});

it('turns a sideways page of horizontal Chinese', async () => {
  const { pageAngle } = await readUprightText(COLUMNS, createRecognizer('麻婆豆腐十元', 90));

  expect(pageAngle).toBe(Math.PI / 2);
});
