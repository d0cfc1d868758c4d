import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = Readonly<{
  /** Returns an integer from 0 to `count` − 1. */
  getInteger: (count: number) => number;
  getBoolean: (probability?: number) => boolean;
  pickItem: <T>(items: readonly T[]) => T;
  createId: () => string;
}>;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getInteger = (count: number): number => uniformInt(generator, 0, count - 1);
  return {
    getInteger,
    getBoolean: (probability = 0.5) => getInteger(1_000_000) < probability * 1_000_000,
    pickItem: <T>(items: readonly T[]) => items[getInteger(items.length)] as T,
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(16).toString(16)),
  };
}
