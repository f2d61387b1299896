const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** 32-bit FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** A linear congruential generator: the same seed gives the same sequence. */
export function createSeededRandom(seed: string): Random {
  let state = hashText(seed);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function generateInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function generateOpaqueId(random: Random, length: number): string {
  return Array.from({ length }, () =>
    ID_ALPHABET.charAt(generateInteger(random, 0, ID_ALPHABET.length - 1)),
  ).join('');
}

export function formatHexId(value: number): string {
  return value.toString(16).padStart(8, '0');
}

export function pickElement<Element>(random: Random, elements: readonly Element[]): Element {
  const element = elements[generateInteger(random, 0, elements.length - 1)];
  if (element === undefined) {
    throw new Error('elements must not be empty');
  }
  return element;
}
