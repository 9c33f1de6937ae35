import { createContext } from 'react';

import { useProvidedContext } from '../componentContext';

export interface ToastOptions {
  message: string;
  /** `success` and `danger` add an icon and haptic feedback. */
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

export interface ToastController {
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

/** The returned functions keep their identity across renders. */
export function useToast(): ToastController {
  return useProvidedContext(ToastContext);
}
