import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { TextVariant } from '../theme/typography';
import { useMaxAmountScale } from './amountWidth';
import { Text } from './Text';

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
  const maxScale = useMaxAmountScale(children, variant);
  return (
    <Text variant={variant} isTabular maxFontSizeMultiplier={maxScale} style={style}>
      {children}
    </Text>
  );
}
