import { recognizeAtBestWidth } from '../recognizeAtBestWidth';

const TRUNCATED = { text: '8,52', confidence: 0.73 };

it('narrows a long line', async () => {
  const recognize = jest.fn().mockResolvedValue({ text: 'Espresso 4.50', confidence: 0.99 });

  await recognizeAtBestWidth(14, recognize);

  expect(recognize.mock.calls).toEqual([[11]]);
});

it('reads an amount in print of normal width once', async () => {
  const recognize = jest.fn().mockResolvedValue(TRUNCATED);

  await recognizeAtBestWidth(2.4, recognize);

  expect(recognize.mock.calls).toEqual([[2.4]]);
});

it.each([
  ['takes a widened reading with more digits', { text: '8,520', confidence: 0.95 }, '8,520'],
  ['ignores a widened reading of the same length', { text: '8:52', confidence: 0.95 }, '8,52'],
  ['ignores a less confident widened reading', { text: '8,5e0', confidence: 0.6 }, '8,52'],
])('%s for a condensed amount', async (_, widened, expected) => {
  const recognize = jest.fn().mockResolvedValueOnce(TRUNCATED).mockResolvedValueOnce(widened);

  const { text } = await recognizeAtBestWidth(1.3, recognize);

  expect(text).toBe(expected);
});
