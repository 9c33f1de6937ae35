import { useRef } from 'react';

import { useErrorToast } from './toast/useErrorToast';

/** Ignores calls while a promise that `handler` returned is pending, and toasts its rejection. */
export function useExclusiveHandler(handler: (() => unknown) | undefined): () => void {
  const showError = useErrorToast();
  const isPendingRef = useRef(false);
  return () => {
    if (isPendingRef.current) return;
    const result = handler?.();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.catch(showError).finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
