import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProvidedContext } from './componentContext';
import { ToastProvider } from './toast/ToastProvider';

/** Registers an open sheet, and returns the function that unregisters it. */
const SheetRegistryContext = createContext<(() => () => void) | null>(null);

/** Renders sheets and toasts above the screens. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <ToastProvider>
        <View style={styles.screens} aria-hidden={openSheetCount > 0} collapsable={false}>
          {children}
        </View>
      </ToastProvider>
    </SheetRegistryContext>
  );
}

/** Hides the screens from assistive technology while `isOpen`. */
export function useModalAccessibility(isOpen: boolean): void {
  const registerSheet = useProvidedContext(SheetRegistryContext);
  useEffect(() => (isOpen ? registerSheet() : undefined), [isOpen, registerSheet]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
