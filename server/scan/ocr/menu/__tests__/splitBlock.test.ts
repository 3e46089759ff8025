import { ADVANCE, drawMarks, ROW_HEIGHT } from './drawMarks';
import { splitBlock } from '../segmentation/splitBlock';

/** Draws `marks` as rectangles and splits them. The recognizer returns `rereadTexts` in turn. */
async function splitMarks(marks, text, rereadTexts = [], confidence = 0.99) {
  const page = {
    cropRegion: drawMarks(marks),
    recognizeLine: async () => ({ text: rereadTexts.shift(), confidence: 0.99 }),
  };
  const box = { x: 0, y: 0, width: (marks.length + 2) * ADVANCE, height: ROW_HEIGHT };
  const cells = await splitBlock(page, { text, confidence, box });
  return cells.map((cell) => cell.text);
}

it('reads the two sides of a leader separately', async () => {
  expect(await splitMarks('####.....##', 'Soup..1.2', ['Soup', '12'])).toEqual(['Soup', '12']);
});

it('does not split a price at its decimal mark', async () => {
  expect(await splitMarks('##.##', '12.50')).toEqual(['12.50']);
});

it('keeps a monospaced price in one cell despite the gap at its decimal mark', async () => {
  expect(await splitMarks('# .##', '3.50', ['3', '50'])).toEqual(['3.50']);
});

it('keeps a decimal mark that a more confident second reading omits', async () => {
  expect(await splitMarks('#.##', '2.50', ['250'], 0.86)).toEqual(['2.50']);
});

it('separates two sizes at a gap narrower than the one between cells', async () => {
  expect(await splitMarks('#| ##', '2535', ['25', '35'])).toEqual(['25', '35']);
});

it('reads an uncertain long line again', async () => {
  const texts = await splitMarks(
    '#'.repeat(30),
    'sioin alc uter',
    ['sirloin, garlic butter 32'],
    0.7
  );

  expect(texts).toEqual(['sirloin, garlic butter 32']);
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
