import { useState, type ComponentProps, type ReactNode } from 'react';

import { describeError, type MessagesByCode } from '../describeError';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmTaskSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error'
> {
  runTask: () => Promise<void>;
  messagesByCode?: MessagesByCode;
}

/** A confirmation that closes when its task succeeds, and stays open with the error otherwise. */
export function ConfirmTaskSheet({
  runTask,
  messagesByCode,
  onClose,
  ...sheetProps
}: ConfirmTaskSheetProps): ReactNode {
  const [status, setStatus] = useState<{ isLoading?: boolean; error?: string }>({});

  function closeSheet(): void {
    setStatus({});
    onClose();
  }

  async function confirmTask(): Promise<void> {
    setStatus({ isLoading: true });
    try {
      await runTask();
      closeSheet();
    } catch (error) {
      setStatus({ error: describeError(error, messagesByCode) });
    }
  }

  return <ConfirmSheet {...sheetProps} {...status} onClose={closeSheet} onConfirm={confirmTask} />;
}
