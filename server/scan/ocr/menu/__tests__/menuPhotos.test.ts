import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createOcrExtractor } from '../../createOcrExtractor';

const extractor = createOcrExtractor();
afterAll(() => extractor.close());

async function scanPhoto(relativePath, kind = 'menu') {
  const image = await readFile(path.join(__dirname, relativePath));
  const input = { image, kind, targetCurrency: 'USD', language: 'en' };
  return extractor.extractScan(input, new AbortController().signal);
}

const listDishes = (scan) => scan.items.map(({ label, amount }) => [label, amount]);

describe('the sample Japanese menu, without a hint', () => {
  let scan;
  beforeAll(async () => {
    scan = await scanPhoto('../../../../../dev/samples/menu.jpg', 'auto');
  });

  it('is a Japanese menu in yen', () => {
    expect(scan).toMatchObject({
      kind: 'menu',
      sourceCurrency: 'JPY',
      sourceLanguage: 'ja',
      translationLanguage: 'en',
    });
  });

  it('has every dish with its price', () => {
    expect(listDishes(scan)).toEqual([
      ['醤油ラーメン', 980],
      ['鶏の唐揚げ', 650],
      ['焼き餃子', 480],
      ['親子丼', 880],
      ['カツカレー', 1100],
      ['鮭おにぎり', 250],
      ['生ビール', 550],
      ['緑茶', 300],
    ]);
  });

  it('has an English name and a description for a named dish', () => {
    expect(scan.items[0]).toMatchObject({
      translatedLabel: 'Soy sauce ramen',
      description: expect.stringMatching(/broth/),
    });
  });

  it('has no untranslated dish', () => {
    expect(scan.items.filter((item) => item.translatedLabel === null)).toEqual([]);
  });

  it('has three translated sections', () => {
    const sections = new Map(scan.items.map((item) => [item.section, item.translatedSection]));

    expect([...sections]).toEqual([
      ['おすすめ', 'Recommended'],
      ['ご飯もの', 'Rice dishes'],
      ['飲み物', 'Drinks'],
    ]);
  });

  it('locates a name and its price in the photo', () => {
    expect(scan.items[0]).toMatchObject({
      labelBoundingBox: { x: expect.closeTo(0.11, 1), y: expect.closeTo(0.29, 1) },
      priceBoundingBox: { x: expect.closeTo(0.38, 1), y: expect.closeTo(0.28, 1) },
    });
  });
});

describe('a Korean menu in white on black, without a currency symbol', () => {
  let scan;
  beforeAll(async () => {
    scan = await scanPhoto('photos/koreanMenu.jpg');
  });

  it('has its names in Hangul', () => {
    expect(listDishes(scan)).toEqual([
      ['김치찌개', 8000],
      ['된장찌개', 7500],
      ['불고기', 11000],
      ['라면', 4000],
    ]);
  });

  it('is in won', () => {
    expect(scan.sourceCurrency).toBe('KRW');
  });
});

it('keeps the accents and the cents of a French menu that prints 14€50', async () => {
  const scan = await scanPhoto('photos/frenchMenu.jpg');

  expect(listDishes(scan)).toEqual([
    ['Salade niçoise', 14.5],
    ['Poulet rôti', 19.9],
    ['Crème brûlée', 7.2],
    ['Thé à la menthe', 3.8],
  ]);
});

it('reads vertical Japanese columns from right to left', async () => {
  const scan = await scanPhoto('photos/verticalMenu.jpg');

  expect(listDishes(scan)).toEqual([
    ['天ぷらそば', 850],
    ['カレーライス', 730],
    ['お好み焼き', 900],
    ['日本酒', 420],
  ]);
});
