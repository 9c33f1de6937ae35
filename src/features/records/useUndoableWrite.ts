import { describeError, type MessagesByCode } from '../../components/describeError';
import { useToast } from '../../components/toast/useToast';

type Undo = () => Promise<void>;

/** Runs `write`, shows `message` with Undo or the error in a toast, and resolves whether it succeeded. */
export function useUndoableWrite(
  messagesByCode?: MessagesByCode,
): (message: string, write: () => Promise<Undo>) => Promise<boolean> {
  const { showToast } = useToast();

  function showError(error: unknown): void {
    showToast({ message: describeError(error, messagesByCode), tone: 'danger' });
  }

  return async (message, write) => {
    try {
      const undo = await write();
      showToast({
        message,
        action: { label: 'Undo', onPress: () => void undo().catch(showError) },
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
