import type { SettingsStore } from '../services/settingsStore';

const EXPIRED_IDS_ITEM = 'expiredShareIds';

/** The shares whose copies the locked app deleted. It has no key to add them to `closedShares`. */
export async function readExpiredShareIds(store: SettingsStore): Promise<string[]> {
  return JSON.parse((await store.getItem(EXPIRED_IDS_ITEM)) ?? '[]') as string[];
}

export async function addExpiredShareIds(store: SettingsStore, ids: string[]): Promise<void> {
  const allIds = new Set([...(await readExpiredShareIds(store)), ...ids]);
  await store.setItem(EXPIRED_IDS_ITEM, JSON.stringify([...allIds]));
}
