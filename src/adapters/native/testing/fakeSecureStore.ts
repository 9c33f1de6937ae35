// expo-secure-store with the failure modes of both platforms.

export const fakeStore = createState();

function createState() {
  return {
    items: new Map<string, string>(),
    /** Writes and deletions resolve without effect. */
    isIgnoringChanges: false,
    isUnavailable: false,
    isPromptCancelled: false,
    isPromptOpen: false,
  };
}

export function resetFakeStore() {
  Object.assign(fakeStore, createState());
}

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

async function authorizeAccess({ requireAuthentication }) {
  if (fakeStore.isUnavailable) throw new Error('ERR_KEY_CHAIN');
  if (!requireAuthentication) return;
  if (fakeStore.isPromptOpen) throw new Error('Authentication is already in progress');
  fakeStore.isPromptOpen = true;
  await Promise.resolve();
  fakeStore.isPromptOpen = false;
  if (fakeStore.isPromptCancelled) throw new Error('User canceled the authentication');
}

export async function getItemAsync(name, options) {
  const value = fakeStore.items.get(`${options.keychainService}/${name}`) ?? null;
  await authorizeAccess(value === null ? {} : options);
  return value;
}

export async function setItemAsync(name, value, options) {
  await authorizeAccess(options);
  if (!fakeStore.isIgnoringChanges)
    fakeStore.items.set(`${options.keychainService}/${name}`, value);
}

export async function deleteItemAsync(name, options) {
  if (!fakeStore.isIgnoringChanges) fakeStore.items.delete(`${options.keychainService}/${name}`);
}
