import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { findLongAmount, useMaxAmountScale } from './amountWidth';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width figures, for amounts. */
  isTabular?: boolean;
}

/** Follows the system text size, but never to the point where an amount in it breaks. */
export function Text(props: TextProps): ReactNode {
  const longAmount = findLongAmount(props.children);
  return longAmount ? (
    <ScaleLimitedText {...props} amount={longAmount} />
  ) : (
    <ThemedText {...props} />
  );
}

/** Separate from `Text`, so that only text with a long amount subscribes to the window's size. */
function ScaleLimitedText({ amount, ...props }: TextProps & { amount: string }): ReactNode {
  const maxScale = useMaxAmountScale(amount, props.variant ?? 'body');
  return <ThemedText maxFontSizeMultiplier={maxScale} {...props} />;
}

function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A parent that centres its children does not limit their width, so a long word would overflow.
  centered: { textAlign: 'center', maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
