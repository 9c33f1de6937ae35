import { describeError } from '../describeError';
import { useToast } from './useToast';

/** Returns a rejection handler that words the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => showToast({ message: describeError(error), tone: 'danger' });
}
