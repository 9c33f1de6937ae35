/** Like `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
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

/** A stable sort in native string order. Without a JIT, a comparator is several times slower. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const groups = groupBy(items, getKey);
  return [...groups.keys()].sort().flatMap((key) => groups.get(key) ?? []);
}
