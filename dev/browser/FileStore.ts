import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';

/** File contents, or null for a directory. */
export type StoredValue = Uint8Array | null;

/** One preview device's IndexedDB database, read from memory and written through. */
export class FileStore {
  private constructor(
    private readonly store: UseStore,
    private readonly values: Map<string, StoredValue>,
  ) {}

  static async open(databaseName: string): Promise<FileStore> {
    const store = createStore(databaseName, 'entries');
    return new FileStore(store, new Map(await entries<string, StoredValue>(store)));
  }

  getValue(key: string): StoredValue | undefined {
    return this.values.get(key);
  }

  listKeys(prefix: string): string[] {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  setValue(key: string, value: StoredValue): Promise<void> {
    return this.applyChanges([[key, value]], []);
  }

  deleteKeys(keys: string[]): Promise<void> {
    return this.applyChanges([], keys);
  }

  /** Applies all changes in one transaction, and resolves once it has committed. */
  async applyChanges(updates: [string, StoredValue][], deletedKeys: string[]): Promise<void> {
    await this.store('readwrite', (objectStore) => {
      deletedKeys.forEach((key) => objectStore.delete(key));
      updates.forEach(([key, value]) => objectStore.put(value, key));
      return promisifyRequest(objectStore.transaction);
    });
    deletedKeys.forEach((key) => this.values.delete(key));
    updates.forEach(([key, value]) => this.values.set(key, value));
  }
}
