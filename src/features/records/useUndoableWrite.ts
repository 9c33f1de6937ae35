import type { MessagesByCode } from '../../components/describeError';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { useToast } from '../../components/toast/useToast';

type Undo = () => Promise<void>;

/** Runs `write`, shows `message` with Undo or the error in a toast, and resolves whether it succeeded. */
export function useUndoableWrite(
  messagesByCode?: MessagesByCode,
): (message: string, write: () => Promise<Undo>) => Promise<boolean> {
  const { showToast } = useToast();
  const showError = useErrorToast(messagesByCode);

  return async (message, write) => {
    try {
      const undo = await write();
      showToast({
        message,
        action: { label: 'Undo', onPress: () => undo().catch(showError) },
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
