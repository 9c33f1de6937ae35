import type { AppLifecycle } from './services/appLifecycle';
import type { Unsubscribe } from './services/subscription';

const pendingYields = new Set<() => void>();
let isInBackground = false;

/** Lets the UI render between the chunks of a long operation. */
export function yieldToEventLoop(): Promise<void> {
  if (isInBackground) return Promise.resolve();
  return new Promise((resolve) => {
    function resume(): void {
      pendingYields.delete(resume);
      resolve();
    }
    pendingYields.add(resume);
    setTimeout(resume, 0);
  });
}

/**
 * Android pauses timers in the background, where a yield would suspend the backup of the last edits
 * and keep an open transaction's mutex. There is also no frame to yield to.
 */
export function skipYieldsInBackground(appLifecycle: AppLifecycle): Unsubscribe {
  return appLifecycle.addAppStateListener((state) => {
    isInBackground = state === 'background';
    if (isInBackground) for (const resume of pendingYields) resume();
  });
}
