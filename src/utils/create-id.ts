import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// nanoid() needs the global `crypto`, which Hermes lacks.
export const createId: () => string = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
);
