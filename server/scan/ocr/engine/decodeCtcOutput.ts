import { mean } from 'es-toolkit';

import type { RecognizedText } from '../OcrPage';

const BLANK_INDEX = 0;
/** The model is trained mostly on Chinese, so it underrates the spaces between words. */
const MIN_SPACE_PROBABILITY = 0.05;
const WORD_BOUNDARY_PATTERN = /^(?:[a-z][a-z\d]|\d[a-z])$/i;

/** Greedy CTC decoding. Each frame has a value per `alphabet` entry, from the blank to the space. */
export function decodeCtcOutput(probabilities: Float32Array, alphabet: string[]): RecognizedText {
  let text = '';
  const confidences: number[] = [];
  let previousIndex = BLANK_INDEX;
  let isAfterGap = false;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const frame = probabilities.subarray(offset, offset + alphabet.length);
    const { index, probability } = findMostProbable(frame);
    if (index !== BLANK_INDEX && index !== previousIndex) {
      const character = alphabet[index];
      if (isAfterGap && WORD_BOUNDARY_PATTERN.test(text.slice(-1) + character)) text += ' ';
      text += character;
      confidences.push(probability);
      isAfterGap = false;
    } else {
      isAfterGap ||= (frame.at(-1) ?? 0) >= MIN_SPACE_PROBABILITY;
    }
    previousIndex = index;
  }
  return { text: text.trim(), confidence: confidences.length > 0 ? mean(confidences) : 0 };
}

function findMostProbable(frame: Float32Array): { index: number; probability: number } {
  let bestIndex = BLANK_INDEX;
  let bestProbability = 0;
  // The probabilities sum to 1, so no later one exceeds a majority.
  for (let index = 0; index < frame.length && bestProbability <= 0.5; index++) {
    const probability = frame[index] ?? 0;
    if (probability > bestProbability) {
      bestIndex = index;
      bestProbability = probability;
    }
  }
  return { index: bestIndex, probability: bestProbability };
}
