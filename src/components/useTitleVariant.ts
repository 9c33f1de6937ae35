import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../theme/typography';
import { useLayout } from '../theme/useLayout';

const MIN_WIDTH_FOR_ENLARGED_TITLE = 375;

/** `regularVariant`, or a smaller one where enlarged text would break inside words. */
export function useTitleVariant(regularVariant: TextVariant): TextVariant {
  const { width } = useWindowDimensions();
  const { isLargeText } = useLayout();
  if (!isLargeText) return regularVariant;
  return width < MIN_WIDTH_FOR_ENLARGED_TITLE ? 'heading' : 'title';
}
