import { layOutBlocks } from './layOutBlocks';
import { extractMenu } from '../extractMenu';

/** Its crops are blank, so the blocks pass through segmentation unchanged. */
function createPage(...rows) {
  return {
    blocks: layOutBlocks(...rows),
    cropRegion: () => ({ width: 8, height: 8, data: new Uint8Array(8 * 8 * 3) }),
  };
}

function createRecognizer(text) {
  return { recognizeLine: jest.fn(async () => ({ text, confidence: 0.95 })) };
}

const ENGLISH = { language: 'en' };

it('returns no items for a page without text', async () => {
  const menu = await extractMenu(createPage(), ENGLISH, createRecognizer(''));

  expect(menu.items).toEqual([]);
});

it('lists a price that is detected twice once', async () => {
  const page = createPage('Soup     4.50');
  page.blocks.push({ ...page.blocks[1], confidence: 0.9 });

  const menu = await extractMenu(page, ENGLISH, createRecognizer('Soup'));

  expect(menu.items).toHaveLength(1);
});

it('takes the name from the second pass and the amount from the first', async () => {
  const menu = await extractMenu(
    createPage('Poulet roti 12,50'),
    ENGLISH,
    createRecognizer('Poulet rôti 812,50')
  );

  expect(menu.items).toMatchObject([{ label: 'Poulet rôti', amount: 12.5 }]);
});

it('returns a symbol that only the second pass reads as currency evidence', async () => {
  const menu = await extractMenu(createPage('Soup     4.50'), ENGLISH, createRecognizer('£4.50'));

  expect(menu.blocks.map((block) => block.text)).toContain('£4.50');
});

it('does not run the second pass on a legible Chinese menu', async () => {
  const recognizer = createRecognizer('');
  const page = createPage('牛肉面     12元');
  page.blocks[0].box.width = 36;

  await extractMenu(page, ENGLISH, recognizer);

  expect(recognizer.recognizeLine).not.toHaveBeenCalled();
});

it('takes names in kanji alone for Japanese when the currency is the yen', async () => {
  const options = { ...ENGLISH, currencyCode: 'JPY' };

  const menu = await extractMenu(createPage('餃子     ¥480'), options, createRecognizer(''));

  expect(menu.sourceLanguage).toBe('ja');
});

it('tries the script of the hinted currency first', async () => {
  const recognizer = createRecognizer('ข้าวผัด');
  const page = createPage('unnn     60');
  page.blocks[0].confidence = 0.4;

  await extractMenu(page, { ...ENGLISH, currencyHint: 'THB' }, recognizer);

  expect(recognizer.recognizeLine).toHaveBeenNthCalledWith(
    1,
    expect.anything(),
    'tha',
    expect.anything()
  );
});

it('reports English as the translation language for a target that the glossary lacks', async () => {
  const menu = await extractMenu(
    createPage('Poulet     12,50'),
    { language: 'sv' },
    createRecognizer('Poulet')
  );

  expect(menu.translationLanguage).toBe('en');
});

describe('after the deadline of the second pass', () => {
  const extractLate = (row) =>
    extractMenu(createPage(row), ENGLISH, createRecognizer('late'), AbortSignal.abort());

  it('returns a Latin name as the first pass read it', async () => {
    const menu = await extractLate('Poulet roti     12,50');

    expect(menu.items).toMatchObject([{ label: 'Poulet roti', amount: 12.5 }]);
  });

  it('returns the price and the box of a Japanese name whose kana are unread', async () => {
    const menu = await extractLate('醤油     980月');

    expect(menu.items).toMatchObject([
      { label: '', translatedLabel: null, amount: 980, labelBoundingBox: { x: 0, width: 40 } },
    ]);
  });
});
