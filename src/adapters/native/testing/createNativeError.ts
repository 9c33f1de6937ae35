/** An error as an Expo module rejects with. */
export function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}
