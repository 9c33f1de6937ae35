import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AppState, Platform } from 'react-native';

import type { Clipboard } from '../../core/services/clipboard';
import type { Clock } from '../../core/services/clock';
import type { Unsubscribe } from '../../core/services/subscription';
import { systemModule } from './systemModule';

export function createClipboard(clock: Clock): Clipboard {
  let cancelExpiry: Unsubscribe | undefined;
  let isClearPending = false;

  async function clearSensitiveText(): Promise<void> {
    cancelExpiry?.();
    isClearPending = !(await systemModule.clearSensitiveClipboardText());
  }

  function clearInBackground(): void {
    clearSensitiveText().catch(() => {
      isClearPending = true;
    });
  }

  // Android hides the clipboard from an unfocused app, which then cannot tell whose clip it holds.
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => {
      if (isClearPending) clearInBackground();
    });
  }

  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
    async setSensitiveText(text, expiryMs) {
      await systemModule.setSensitiveClipboardText(text, expiryMs);
      isClearPending = false;
      cancelExpiry?.();
      cancelExpiry = clock.startTimer(clearInBackground, expiryMs);
    },
    clearSensitiveText,
  };
}
