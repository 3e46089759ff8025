import { createPrintedRows } from '@test/server/createPrintedRows';

import { readReceipt } from '../readReceipt';

const ILLEGIBLE_ROWS = ['##|4,500', '##|4,500'];
const BLANK_CROP = { data: new Uint8Array(3 * 40 * 20).fill(255), width: 40, height: 20 };

/** The second pass returns `texts` in turn, and then starts over. */
function readRows(rows: string[], confidence: number, texts: string[], currencyCode?: string) {
  const page = { blocks: createPrintedRows(rows, confidence), cropRegion: () => BLANK_CROP };
  let callCount = 0;
  const recognizeLine = async () => ({ text: texts[callCount++ % texts.length], confidence: 0.9 });
  return readReceipt(page, { currencyCode }, { recognizeLine });
}

it('detects KRW from Korean labels without a symbol', async () => {
  const receipt = await readRows(ILLEGIBLE_ROWS, 0.3, ['김밥', '합계']);

  expect(receipt.sourceCurrency).toBe('KRW');
});

it('takes the names from the second pass and the amounts from the first', async () => {
  const receipt = await readRows(ILLEGIBLE_ROWS, 0.3, ['김밥 9,999', '합계'], 'KRW');

  expect(receipt.items).toMatchObject([{ label: '김밥', amount: 4500 }]);
});

it('distrusts a script in which it finds no keyword', async () => {
  const receipt = await readRows(ILLEGIBLE_ROWS, 0.3, ['ตพแร']);

  expect(receipt.sourceCurrency).toBeNull();
});

it('keeps the labels of a legible receipt', async () => {
  const receipt = await readRows(['Tea|4.50', 'Total|4.50'], 0.99, ['김밥', '합계']);

  expect(receipt.items).toMatchObject([{ label: 'Tea' }]);
});
