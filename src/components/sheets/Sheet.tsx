import { Overlay } from '@gluestack-ui/overlay';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DURATIONS_MS } from '../../theme/metrics';
import { useAndroidBack } from '../useAndroidBack';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useSheetStackEntry } from './SheetStack';

export type { SheetProps };

/** Not a native modal, which would sit above the privacy cover and the toasts. */
export function Sheet(props: SheetProps): ReactNode {
  const { onClose, isDismissible = true } = props;
  const sheetId = useId();
  // A tapped notification can push another screen; the sheet then returns with its own.
  const isOpen = useIsScreenFocused() && props.isOpen;
  // Callers clear their state on close, so the exit animation shows the last open content.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

  function requestClose(): void {
    if (isOpen && isDismissible) onClose();
  }

  useSheetStackEntry(sheetId, isOpen);
  useAndroidBack(isOpen ? requestClose : undefined);

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timeout = setTimeout(() => setLastOpenProps(null), DURATIONS_MS.entrance);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!lastOpenProps) return null;
  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <SheetPanel {...lastOpenProps} sheetId={sheetId} isOpen={isOpen} onClose={requestClose} />
    </Overlay>
  );
}
