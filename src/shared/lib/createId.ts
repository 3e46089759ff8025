import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Hermes has no global `crypto`, which nanoid's default generator uses.
export const createId: () => string = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount))
);
