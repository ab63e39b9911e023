const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park–Miller generator: one `seed` always yields the same sequence. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function getBoolean(probability: number): boolean {
    return getFraction() < probability;
  }

  /** A `skew` above 1 favors the first items. */
  function pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(getFraction() ** skew * items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  function pickDistinctItems<Item>(items: readonly Item[], itemCount: number, skew = 1): Item[] {
    const pickedItems = new Set<Item>();
    while (pickedItems.size < Math.min(itemCount, items.length)) pickedItems.add(pickItem(items, skew));
    return [...pickedItems];
  }

  function generateId(): string {
    return 'xx-x-x-x-xxx'.replace(/x/g, () => getInteger(0x1000, 0xffff).toString(16));
  }

  return { getFraction, getInteger, getBoolean, pickItem, pickDistinctItems, generateId };
}
