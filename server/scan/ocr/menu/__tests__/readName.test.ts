import { readName } from '../recognition/readName';

const BOX = { x: 0, y: 0, width: 130, height: 40 };

async function readText(reading, line) {
  const name = { text: '', glyphHeight: 30, box: BOX, cropBox: BOX, ...line };
  const { text } = await readName(name, 'kor', async () => ({ text: reading, confidence: 0.95 }));
  return text;
}

it('discards a reading that is too short for the ink of its name', async () => {
  expect(await readText('김', { inkWidth: 115 })).toBe('');
});

it('keeps a short reading of a letter-spaced name', async () => {
  expect(await readText('소주', { inkWidth: 58 })).toBe('소주');
});

it('removes a pictogram that only the second pass reads as a word', async () => {
  expect(await readText('Y Torre de betabel', { text: 'Torre de betabel' })).toBe(
    'Torre de betabel'
  );
});
