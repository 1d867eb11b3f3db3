export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy in stable ascending order. Strings compare by code unit, as ISO dates require. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

interface Cache<Input, Output> {
  get(input: Input): Output | undefined;
  set(input: Input, output: Output): unknown;
}

export function memoize<Input, Output>(
  compute: (input: Input) => Output,
  cache: Cache<Input, Output> = new Map(),
): (input: Input) => Output {
  return (input) => {
    const cached = cache.get(input);
    if (cached !== undefined) return cached;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}

/** Caches by argument identity, which is sound because app data is never mutated. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  return memoize(compute, new WeakMap());
}
