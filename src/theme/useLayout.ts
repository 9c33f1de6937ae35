import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.3;

interface Layout {
  /** The sidebar replaces the tab bar, and lists sit beside their detail. */
  isWide: boolean;
  /** Side-by-side text should stack. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= MIN_WIDE_WIDTH, isLargeText: fontScale >= MIN_LARGE_FONT_SCALE };
}
