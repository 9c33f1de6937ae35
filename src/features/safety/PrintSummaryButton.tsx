import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { describeError } from '../../components/describeError';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { FamilySummary } from '../../core/summary/familySummary';
import { printFamilySummary } from '../../core/summary/sessionSummary';
import { useSession } from '../../state/hooks';

interface PrintSummaryButtonProps {
  summary: FamilySummary;
  /** Resolves whether the user may see the amounts, which the page includes. */
  revealAmounts: () => Promise<boolean>;
}

export function PrintSummaryButton({ summary, revealAmounts }: PrintSummaryButtonProps): ReactNode {
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string>();

  async function openSheet(): Promise<void> {
    setError(undefined);
    setIsOpen(await revealAmounts());
  }

  async function printSummary(): Promise<void> {
    try {
      await printFamilySummary(session, summary);
      setIsOpen(false);
    } catch (cause) {
      setError(`The summary wasn’t printed. ${describeError(cause)}`);
    }
  }

  return (
    <>
      <IconButton icon={Printer} label="Print the summary" onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Print the family summary?"
        message="Anyone who sees it can read the names and amounts. It holds no passwords, PINs or full account numbers."
        confirmLabel="Print"
        error={error}
        onConfirm={printSummary}
      />
    </>
  );
}
