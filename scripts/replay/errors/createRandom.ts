import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from `min` to `max`, or `min` if `max` is lower. */
  getInteger(min: number, max: number): number;
  getBoolean(): boolean;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Returns a generator whose values depend only on `seed`. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function getFraction(): number {
    callCount += 1;
    const digest = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  return {
    getInteger: (min, max) =>
      min + Math.floor(getFraction() * Math.max(0, max - min + 1)),
    getBoolean: () => getFraction() < 0.5,
    shuffleItems: items =>
      items
        .map(item => ({ item, sortKey: getFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
