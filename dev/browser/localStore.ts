import type { KeyValueStore } from '../fakes/keyValueStore';

/** The `localStorage` items whose keys start with `prefix`. */
export function createLocalStore(prefix: string): KeyValueStore {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
