import { decodeCtcOutput } from '../decodeCtcOutput';

const ALPHABET = ['', 'a', '0', ' '];
const BLANK = [1, 0, 0, 0];
const LETTER = [0, 1, 0, 0];
const DIGIT = [0, 0, 1, 0];
const FAINT_SPACE = [0.9, 0, 0, 0.1];

const decodeFrames = (frames: number[][]) =>
  decodeCtcOutput(Float32Array.from(frames.flat()), ALPHABET);

it.each([
  ['merges the frames of one character', [DIGIT, DIGIT], '0'],
  ['repeats a character after a blank', [DIGIT, BLANK, DIGIT], '00'],
  ['restores a faint space between words', [LETTER, FAINT_SPACE, LETTER], 'a a'],
  ['does not split a number at a faint space', [DIGIT, FAINT_SPACE, DIGIT], '00'],
])('%s', (_, frames, expected) => {
  expect(decodeFrames(frames).text).toBe(expected);
});

it('averages the probabilities of the characters', () => {
  expect(decodeFrames([LETTER, BLANK, [0.25, 0, 0.75, 0]]).confidence).toBe(0.875);
});
