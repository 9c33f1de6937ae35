import {
  forEachBatchInSteps,
  forEachInSteps,
  runToCompletion,
  STEP_SIZE,
  type Computation,
} from './computation';

type SortKey = string | number;

function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Like `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

function* mergeInSteps<Key extends SortKey>(left: Key[], right: Key[]): Computation<Key[]> {
  const merged: Key[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = (left[leftIndex] as Key) < (right[rightIndex] as Key);
    merged.push((isLeftFirst ? left[leftIndex++] : right[rightIndex++]) as Key);
    if (merged.length % STEP_SIZE === 0) yield;
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** A merge sort, because `Array.prototype.sort` cannot pause. */
function* sortDistinctKeysInSteps<Key extends SortKey>(keys: Key[]): Computation<Key[]> {
  const runs: Key[][] = [];
  yield* forEachBatchInSteps(keys, (batch) => {
    runs.push(batch.sort((left, right) => (left < right ? -1 : 1)));
  });
  while (runs.length > 1) {
    const [left = [], right = []] = runs.splice(0, 2);
    runs.push(yield* mergeInSteps(left, right));
  }
  return runs[0] ?? [];
}

/** A stable ascending sort. It compares only distinct keys, of which dates have few. */
export function* sortByKeyInSteps<Item, Key extends SortKey>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Computation<Item[]> {
  const groups = new Map<Key, Item[]>();
  yield* forEachInSteps(items, (item) => addToGroup(groups, getKey(item), item));
  const keys = yield* sortDistinctKeysInSteps([...groups.keys()]);
  const sorted: Item[] = [];
  const appendItem = (item: Item): number => sorted.push(item);
  yield* forEachInSteps(keys, (key) => groups.get(key)?.forEach(appendItem));
  return sorted;
}

export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return runToCompletion(sortByKeyInSteps(items, getKey));
}
