import type { ReactNode } from 'react';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useHaptics } from '../componentContext';
import type { PressHandler } from '../Touchable';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'isDismissible' | 'isFullHeight'> {
  confirmLabel: string;
  /** The caller closes the sheet, so that it can stay open to show progress or `error`. */
  onConfirm: PressHandler;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const haptics = useHaptics();
  return (
    <Sheet {...sheetProps} isDismissible={!isLoading}>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={() => {
          if (isDestructive) haptics.playFeedback('warning');
          return onConfirm();
        }}
      />
      <Button
        label={cancelLabel}
        variant="text"
        isDisabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
