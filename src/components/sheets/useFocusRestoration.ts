import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { DURATIONS_MS } from '../../theme/metrics';

type ControlRef = RefObject<View | null>;

/**
 * Returns the screen reader's cursor to the last pressed control once the last sheet has closed,
 * because React Native cannot read the cursor's position. Call the result for each press.
 */
export function useFocusRestoration(isSheetOpen: boolean): (controlRef: ControlRef) => void {
  const lastPressedRef = useRef<ControlRef | null>(null);
  const openerRef = useRef<ControlRef | null>(null);

  useEffect(() => {
    if (isSheetOpen) {
      openerRef.current = lastPressedRef.current;
      return;
    }
    const opener = openerRef.current;
    if (!opener) return;
    const timeout = setTimeout(() => {
      if (opener.current) AccessibilityInfo.sendAccessibilityEvent(opener.current, 'focus');
    }, DURATIONS_MS.entrance);
    return () => clearTimeout(timeout);
  }, [isSheetOpen]);

  return useCallback((controlRef) => {
    lastPressedRef.current = controlRef;
  }, []);
}
