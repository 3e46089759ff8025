import { extractTag } from '../extractTag';

function createPage(nameText, priceText, raisedText = '') {
  return {
    blocks: [
      { text: nameText, confidence: nameText ? 1 : 0, box: { x: 0, y: 0, width: 200, height: 30 } },
      { text: priceText, confidence: 1, box: { x: 0, y: 40, width: 200, height: 60 } },
    ],
    cropRegion(box) {
      const [width, height] = [Math.round(box.width), Math.round(box.height)];
      return { data: new Uint8Array(width * height * 3), width, height };
    },
    recognizeLine: async () => ({ text: raisedText, confidence: 0.9 }),
  };
}

function createRecognizer(textsByModel, confidence = 0.9) {
  return {
    recognizeLine: async (_image, model) => ({ text: textsByModel[model] ?? '', confidence }),
  };
}

describe('extractTag', () => {
  it('takes the currency, but not the amount, from a price in the second pass', async () => {
    const tag = await extractTag(
      createPage('Mature Cheddar', '2.35'),
      {},
      createRecognizer({ eng: '£2.85' })
    );

    expect(tag).toMatchObject({ sourceCurrency: 'GBP', items: [{ amount: 2.35 }] });
  });

  it.each([
    ['RS', 'BRL'],
    ['$', 'USD'],
    ['TOP', null],
  ])('reads raised print "%s" before a price as the currency %s', async (raisedText, expected) => {
    const tag = await extractTag(
      createPage('Extra Virgin', '24.99', raisedText),
      {},
      createRecognizer({})
    );

    expect(tag.sourceCurrency).toBe(expected);
  });

  it('takes no currency from a few letters of a script', async () => {
    const tag = await extractTag(createPage('', '120'), {}, createRecognizer({ tha: 'กขคง' }));

    expect(tag.sourceCurrency).toBeNull();
  });

  it('reads the name beside the price before larger print on distant packages', async () => {
    const page = createPage('', '7,300');
    const packageLines = [-600, -700, -800].map((y) => ({
      text: '',
      confidence: 0,
      box: { x: 0, y, width: 300, height: 60 },
    }));

    const tag = await extractTag(
      { ...page, blocks: [...packageLines, ...page.blocks] },
      {},
      createRecognizer({ kor: '체다치즈' })
    );

    expect(tag.items).toMatchObject([{ label: '체다치즈' }]);
  });

  it('reads an illegible name in the script that fits it', async () => {
    const tag = await extractTag(
      createPage('', '120'),
      {},
      createRecognizer({ kor: '| .', tha: 'ข้าวหอมมะลิ' })
    );

    expect(tag).toMatchObject({ sourceCurrency: 'THB', items: [{ label: 'ข้าวหอมมะลิ' }] });
  });

  it('takes no number from a name in the second pass', async () => {
    const tag = await extractTag(
      createPage('', '7,300'),
      {},
      createRecognizer({ kor: '체다치즈 4,009' })
    );

    expect(tag.items).toMatchObject([{ label: '체다치즈', amount: 7300 }]);
  });

  it('rejects an uncertain reading', async () => {
    const tag = await extractTag(
      createPage('', '120'),
      {},
      createRecognizer({ kor: '체다치즈' }, 0.5)
    );

    expect(tag.sourceCurrency).toBeNull();
  });

  it.each([
    ['$224', 'USD', 'THB'],
    ['$2.24', 'USD', 'USD'],
    ['224 руб', 'RUB', 'RUB'],
  ])('with a Thai name, revises %s from %s to %s', async (priceText, currencyCode, expected) => {
    const tag = await extractTag(
      createPage('', priceText),
      { currencyCode },
      createRecognizer({ tha: 'ข้าวหอมมะลิ' })
    );

    expect(tag.sourceCurrency).toBe(expected);
  });
});
