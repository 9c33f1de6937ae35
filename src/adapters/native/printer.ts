import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import type { Printer } from '../../core/services/printer';
import { hasNativeCode } from './nativeErrors';
import { createTemporaryFile } from './temporaryFiles';

const DIALOG_OPEN_TIMEOUT_MS = 5_000;
const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const A4_SIZE_POINTS = { width: 595, height: 842 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** The library lays out on Letter unless it is given a size. */
function getPageSize(): { width: number; height: number } {
  const [{ regionCode }] = getLocales();
  return LETTER_COUNTRIES.includes(regionCode ?? '') ? LETTER_SIZE_POINTS : A4_SIZE_POINTS;
}

/**
 * Android resolves `printAsync` before its dialog pauses the app, which would end the auto-lock
 * exemption too early. This resolves when the app is active again, or if no dialog appears.
 */
function waitForPrintDialog(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', finishIfActive);
    const timeout = setTimeout(finishIfActive, DIALOG_OPEN_TIMEOUT_MS);
    function finishIfActive(): void {
      if (AppState.currentState !== 'active') return;
      subscription.remove();
      clearTimeout(timeout);
      resolve();
    }
  });
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...getPageSize() });
      if (Platform.OS === 'android') await waitForPrintDialog();
      return true;
    } catch (error) {
      // Only iOS reports cancellation.
      if (hasNativeCode(error, 'ERR_PRINT_INCOMPLETE')) return false;
      throw error;
    }
  },

  async renderPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...getPageSize() });
    // One iOS failure path resolves with an exception object.
    if (!uri) throw new Error('printToFileAsync resolved without a uri');
    return createTemporaryFile(uri, fileName, 'application/pdf');
  },
};
