import type { TextVariant } from '../theme/typography';
import { useLayout } from '../theme/useLayout';

/** `regularVariant`, or a smaller one where enlarged text would break inside words. */
export function useTitleVariant(regularVariant: TextVariant): TextVariant {
  const { isLargeText, isTextCramped } = useLayout();
  if (!isLargeText) return regularVariant;
  return isTextCramped ? 'heading' : 'title';
}
