import { useToast } from '../toast/useToast';

export type CopyText = (text: string, options: { isSecret: boolean }) => Promise<void>;

export function useCopyWithToast(
  copyText: CopyText,
): (label: string, text: string, options: { isSecret: boolean }) => Promise<void> {
  const { showToast } = useToast();
  return async (label, text, options) => {
    try {
      await copyText(text, options);
      const expiryNote = options.isSecret ? '. It clears in 30 seconds.' : '';
      showToast({ message: `${label} copied${expiryNote}`, tone: 'success' });
    } catch {
      showToast({ message: 'That couldn’t be copied. Try again.', tone: 'danger' });
    }
  };
}
