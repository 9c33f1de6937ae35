import { useServices } from './hooks';

const CLIPBOARD_EXPIRY_MS = 30_000;

let cancelPendingClear: (() => void) | null = null;

/** Copies text. A secret is marked sensitive, and cleared after 30 seconds or at lock. */
export function useCopyText(): (text: string, options: { isSecret: boolean }) => Promise<void> {
  const { clipboard, clock } = useServices();
  return async (text, { isSecret }) => {
    if (!isSecret) return clipboard.setText(text);
    await clipboard.setSensitiveText(text, CLIPBOARD_EXPIRY_MS);
    cancelPendingClear?.();
    cancelPendingClear = clock.startTimer(() => {
      // The platform expires the text by itself, and locking clears it again.
      clipboard.clearSensitiveText().catch(() => undefined);
    }, CLIPBOARD_EXPIRY_MS);
  };
}
