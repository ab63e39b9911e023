/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function deduplicateBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Orders strings by UTF-16 code unit, independent of the device's locale. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

/** Returns the `order` value that appends a record after `siblings`. */
export function getNextOrder(siblings: { order: number }[]): number {
  return Math.max(-1, ...siblings.map((sibling) => sibling.order)) + 1;
}

/** Removes `item` when `items` contains it, and appends it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}

export function pickFields<Fields extends object>(
  fields: Fields,
  isPicked: (fieldName: string) => boolean,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([fieldName]) => isPicked(fieldName)),
  ) as Partial<Fields>;
}
