import type { ReactNode } from 'react';
import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { Text } from './Text';

/** A generous mean for tabular digits, separators and symbols, in ems. */
const CHARACTER_WIDTH = 0.6;
/** The screen's insets, a card's padding and a row's leading picture. */
const RESERVED_WIDTH = 108;

export function estimateAmountWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH * fontSize;
}

interface AmountTextProps {
  variant?: TextVariant;
  style?: StyleProp<TextStyle>;
  children: string;
}

/** Grows with the system text size only while it fits a line, since a broken number misreads. */
export function AmountText({
  variant = 'bodyStrong',
  style,
  children,
}: AmountTextProps): ReactNode {
  const { width } = useWindowDimensions();
  const fittingScale =
    (width - RESERVED_WIDTH) / estimateAmountWidth(children, TEXT_STYLES[variant].fontSize);
  return (
    <Text
      variant={variant}
      isTabular
      maxFontSizeMultiplier={Math.max(1, fittingScale)}
      style={style}
    >
      {children}
    </Text>
  );
}
