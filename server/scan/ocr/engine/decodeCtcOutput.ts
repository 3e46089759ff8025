import type { RecognizedText } from '../OcrPage';
import { getMean } from '../statistics';

const BLANK_INDEX = 0;

/** Greedy CTC decoding. `probabilities` holds one row of `alphabet.length` values per frame. */
export function decodeCtcOutput(probabilities: Float32Array, alphabet: string[]): RecognizedText {
  let text = '';
  const confidences: number[] = [];
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const frame = probabilities.subarray(offset, offset + alphabet.length);
    const { index, probability } = findMostProbable(frame);
    if (index !== BLANK_INDEX && index !== previousIndex) {
      text += alphabet[index];
      confidences.push(probability);
    }
    previousIndex = index;
  }
  return { text: text.trim(), confidence: getMean(confidences) };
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
