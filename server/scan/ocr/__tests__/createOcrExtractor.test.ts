import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createImage } from '@test/server/createImage';

import { ApiError } from '../../../ApiError';
import { createOcrExtractor } from '../createOcrExtractor';

const RECEIPT_PATH = 'dev/samples/receipt.jpg';
const RECEIPT = {
  kind: 'receipt',
  sourceCurrency: 'EUR',
  items: [{ amount: 26 }, { label: 'Insalata mista', amount: 7.5 }, { amount: 3.5 }, { amount: 7 }],
  totals: { subtotal: 44, tax: 4.4, tip: 4, total: 52.4 },
};

const extractor = createOcrExtractor();
afterAll(() => extractor.close());

function extractScan(image: Buffer, kind = 'auto') {
  const input = { image, kind, targetCurrency: 'USD', language: 'en' };
  return extractor.extractScan(input, new AbortController().signal);
}

it.each([
  ['a plain JPEG', (photo) => photo],
  ['a photo turned right', (photo) => photo.rotate(90)],
  ['a photo turned left', (photo) => photo.rotate(270)],
  ['an upside-down photo', (photo) => photo.rotate(180)],
  ['a skewed photo', (photo) => photo.rotate(17)],
  ['a progressive JPEG', (photo) => photo.jpeg({ progressive: true })],
  ['a CMYK JPEG', (photo) => photo.toColourspace('cmyk')],
  ['a greyscale JPEG', (photo) => photo.toColourspace('b-w')],
  ['an E0.17F-rotated JPEG', (photo) => photo.rotate(270).withMetadata({ orientation: 6 })],
  ['a PNG with alpha', (photo) => photo.ensureAlpha(0.8).png()],
  ['a WebP', (photo) => photo.webp()],
])('reads a receipt from %s', async (_, convert) => {
  const image = await convert(sharp(RECEIPT_PATH)).toBuffer();

  expect(await extractScan(image)).toMatchObject(RECEIPT);
});

it.each([
  ['tag', 1980],
  ['menu', 980],
])('recognizes the sample %s and reads its first price', async (kind, amount) => {
  const scan = await extractScan(await readFile(`dev/samples/${kind}.jpg`));

  expect([scan.kind, scan.sourceCurrency, scan.items[0].amount]).toEqual([kind, 'JPY', amount]);
});

it('reads digits that fill the photo', async () => {
  const image = await sharp(RECEIPT_PATH)
    .extract({ left: 680, top: 488, width: 80, height: 42 })
    .resize(1400)
    .toBuffer();

  expect(await extractScan(image)).toMatchObject({ kind: 'tag', items: [{ amount: 7.5 }] });
});

it.each([
  ['an upright photo', (photo) => photo, 0.76, 0.41],
  ['an upside-down photo', (photo) => photo.rotate(180), 0.17, 0.56],
  [
    'an E0.17F-rotated photo',
    (photo) => photo.rotate(270).withMetadata({ orientation: 6 }),
    0.76,
    0.41,
  ],
])('locates a price in %s', async (_, convert, x, y) => {
  const { items } = await extractScan(await convert(sharp(RECEIPT_PATH)).toBuffer());

  expect(items[1].priceBoundingBox).toMatchObject({
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
  });
});

it('returns text blocks in the pixels of a photo that it downscales', async () => {
  const blocks = await extractor.recognizeText(await sharp(RECEIPT_PATH).resize(2700).toBuffer());

  expect(blocks.find(({ text }) => text === '7,50').box.x / 2700).toBeCloseTo(0.76, 1);
});

it.each(['tag', 'receipt', 'menu'])('returns an empty %s for a blank photo', async (kind) => {
  const scan = await extractScan(await createImage().jpeg().toBuffer(), kind);

  expect(scan).toMatchObject({ kind, items: [], totals: { total: null } });
});

it.each([
  [1, 1],
  [1, 20_000],
  [20_000, 1],
])('returns no items for an image of %i by %i pixels', async (width, height) => {
  const scan = await extractScan(await createImage(width, height).png().toBuffer());

  expect(scan.items).toEqual([]);
});

it('rejects truncated pixels with unsupported_image', async () => {
  const photo = await readFile(RECEIPT_PATH);

  const error = await extractScan(photo.subarray(0, photo.length / 2)).catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error.code).toBe('unsupported_image');
});
