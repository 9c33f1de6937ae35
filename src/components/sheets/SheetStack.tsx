import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { InertContext, PressedControlContext, useProvidedContext } from '../componentContext';
import { useFocusRestoration } from './useFocusRestoration';

/** Adds a sheet to the top of the stack, and returns the function that removes it. */
const PushSheetContext = createContext<((sheetId: string) => () => void) | null>(null);
const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Tracks the open sheets, of which only the newest takes input. */
export function SheetStackProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <PushSheetContext value={pushSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>{children}</TopSheetIdContext>
    </PushSheetContext>
  );
}

/** Keeps `sheetId` on the stack while `isOpen`. */
export function useSheetStackEntry(sheetId: string, isOpen: boolean): void {
  const pushSheet = useProvidedContext(PushSheetContext);
  // A layout effect, so that an `autoFocus` input that mounts as a sheet closes is not inert.
  useLayoutEffect(() => (isOpen ? pushSheet(sheetId) : undefined), [sheetId, isOpen, pushSheet]);
}

export function useIsTopSheet(sheetId: string): boolean {
  return useContext(TopSheetIdContext) === sheetId;
}

/** Hides `children` from screen readers and from keyboard focus while a sheet is open. */
export function InertUnderSheet({ children }: { children: ReactNode }): ReactNode {
  const isInert = useContext(TopSheetIdContext) !== undefined;
  const recordPressedControl = useFocusRestoration(isInert);
  return (
    <View style={styles.fill} aria-hidden={isInert} collapsable={false}>
      <InertContext value={isInert}>
        <PressedControlContext value={recordPressedControl}>{children}</PressedControlContext>
      </InertContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
