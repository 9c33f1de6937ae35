import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { ComponentContext, type ComponentEnvironment } from './componentContext';
import { InertUnderSheet, SheetStackProvider } from './sheets/SheetStack';
import { ToastProvider } from './toast/ToastProvider';

interface ComponentProviderProps extends ComponentEnvironment {
  children: ReactNode;
}

/**
 * Supplies everything that the shared components need. It goes inside `ThemeProvider`. Sheets and
 * toasts render here, so their content reads only the contexts that are provided above this one.
 */
export function ComponentProvider({
  appLifecycle,
  haptics,
  views,
  locale,
  children,
}: ComponentProviderProps): ReactNode {
  const styles = useStyles();
  const environment = useMemo(
    () => ({ appLifecycle, haptics, views, locale }),
    [appLifecycle, haptics, views, locale],
  );

  return (
    <ComponentContext value={environment}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <SheetStackProvider>
              <ToastProvider>
                <InertUnderSheet>{children}</InertUnderSheet>
              </ToastProvider>
            </SheetStackProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ComponentContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
