import { hashText } from '../hash';

/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

/** The Mulberry32 generator. Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = hashText(seed);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function getRandomIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

/**
 * Samples up to `count` items without replacement. `getWeight` returns a value from 0, which
 * excludes the item, to 1. Rejection sampling calls it only for the items that are drawn.
 */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: Random,
  getWeight?: (item: Item) => number,
): Item[] {
  const remainingItems = items.slice();
  const sample: Item[] = [];
  while (sample.length < count) {
    const index = getRandomIndex(remainingItems.length, random);
    const item = remainingItems[index];
    if (item === undefined) break;
    const weight = getWeight?.(item) ?? 1;
    if (weight > 0 && random() >= weight) continue;
    if (weight > 0) sample.push(item);
    // Constant-time removal: the last item overwrites the drawn one.
    remainingItems.copyWithin(index, -1).pop();
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return sampleItems(items, items.length, random);
}

/** Like `shuffleItems`, but the order differs from that of `items` unless all of them are equal. */
export function reorderItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffledItems = shuffleItems(items, random);
  const isUnchanged = shuffledItems.every((item, index) => item === items[index]);
  return isUnchanged ? [...items.slice(1), ...items.slice(0, 1)] : shuffledItems;
}
