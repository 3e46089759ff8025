import { rereadBlocks } from '../rereadBlocks';

function createPage(nameText, priceText) {
  return {
    blocks: [
      { text: nameText, confidence: nameText ? 1 : 0, box: { x: 0, y: 0, width: 200, height: 30 } },
      { text: priceText, confidence: 1, box: { x: 0, y: 40, width: 200, height: 60 } },
    ],
    cropRegion: () => ({ data: new Uint8Array(200 * 30 * 3), width: 200, height: 30 }),
  };
}

function createRecognizer(textsByModel, confidence = 0.9) {
  return {
    recognizeLine: async (_image, model) => ({ text: textsByModel[model] ?? '', confidence }),
  };
}

async function rereadTexts(page, recognizer, currencyCode) {
  return (await rereadBlocks(page, currencyCode, recognizer)).map(({ text }) => text);
}

describe('rereadBlocks', () => {
  it('adds an omitted symbol and keeps the amount of the first pass', async () => {
    const texts = await rereadTexts(
      createPage('Mature Cheddar', '2.35'),
      createRecognizer({ eng: '£2.85' })
    );

    expect(texts).toEqual(['Mature Cheddar', '2.35', '£']);
  });

  it('reads an illegible line in the script that fits it', async () => {
    const texts = await rereadTexts(
      createPage('', '120'),
      createRecognizer({ kor: '| .', tha: 'ข้าวหอมมะลิ' })
    );

    expect(texts).toEqual(['ข้าวหอมมะลิ', '120']);
  });

  it('takes no number from the second pass', async () => {
    const texts = await rereadTexts(
      createPage('', '7,300'),
      createRecognizer({ kor: '체다치즈 4009' })
    );

    expect(texts).toEqual(['체다치즈', '7,300']);
  });

  it('rejects an uncertain reading', async () => {
    const texts = await rereadTexts(
      createPage('', '120'),
      createRecognizer({ kor: '체다치즈' }, 0.5)
    );

    expect(texts).toEqual(['', '120']);
  });

  it('tries no script of another country when the currency is known', async () => {
    const texts = await rereadTexts(
      createPage('', '120'),
      createRecognizer({ kor: '체다치즈' }),
      'RUB'
    );

    expect(texts).toEqual(['', '120']);
  });
});
