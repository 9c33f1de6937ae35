/** Caches `createValue` without eviction, so keys must come from a small set such as locales. */
export function memoizeByKey<Value>(createValue: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = createValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
