import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as GluestackToastProvider } from '@gluestack-ui/toast';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '../componentContext';
import { ToastMessage, ToastPositioner } from './ToastMessage';
import { ToastContext, type ToastController, type ToastOptions } from './useToast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

function ToastPresence({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const useGluestackToast = createToastHook(ToastPositioner, ToastPresence);

interface ToastPresenterProps {
  toast: ToastOptions | null;
  onHide: () => void;
}

function ToastPresenter({ toast, onHide }: ToastPresenterProps): null {
  const { show, close } = useGluestackToast();
  const haptics = useHaptics();

  useEffect(() => {
    if (!toast) return;
    // The library never cancels its own timeout, so this effect owns the duration.
    const id = show({ duration: null, render: () => <ToastMessage {...toast} onHide={onHide} /> });
    const timeout = setTimeout(onHide, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone) haptics.playFeedback(toast.tone === 'danger' ? 'error' : 'success');
    return () => {
      clearTimeout(timeout);
      close(id);
    };
  }, [toast, onHide, show, close, haptics]);

  return null;
}

/** Also hosts the portal that sheets render in, so that their content can show toasts. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controller = useMemo<ToastController>(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [],
  );

  return (
    <ToastContext value={controller}>
      <OverlayProvider>
        <GluestackToastProvider>
          {children}
          <ToastPresenter toast={toast} onHide={controller.hideToast} />
        </GluestackToastProvider>
      </OverlayProvider>
    </ToastContext>
  );
}
