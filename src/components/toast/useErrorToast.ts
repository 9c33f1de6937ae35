import { describeError, type MessagesByCode } from '../describeError';
import { useToast } from './useToast';

/** Returns a rejection handler that words the error in a toast. */
export function useErrorToast(messagesByCode?: MessagesByCode): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => showToast({ message: describeError(error, messagesByCode), tone: 'danger' });
}
