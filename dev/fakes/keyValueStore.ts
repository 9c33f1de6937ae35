/** The part of `Map` that stateful fakes use, so that the preview can persist their state. */
export interface KeyValueStore<Value = string> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export function clearStore(store: KeyValueStore<unknown>): void {
  for (const key of [...store.keys()]) store.delete(key);
}
