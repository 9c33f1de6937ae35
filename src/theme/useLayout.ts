import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.3;
/** The width divided by the font scale, below which a long word fills a row by itself. */
const MIN_SCALED_WIDTH = 190;

interface Layout {
  /** The sidebar replaces the tab bar, and lists sit beside their detail. */
  isWide: boolean;
  /** Side-by-side text should stack. */
  isLargeText: boolean;
  /** Text needs the full width, with no picture beside it. */
  isTextCramped: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= MIN_WIDE_WIDTH,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isTextCramped: width / fontScale < MIN_SCALED_WIDTH,
  };
}
