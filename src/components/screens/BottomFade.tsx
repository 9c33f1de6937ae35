import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { useBottomInset } from './useBottomInset';

/** Fades content into the page behind the tab bar, so that the bar stands out from cards. */
export function BottomFade(): ReactNode {
  const { colors, sizes, spacing } = useTheme();
  const gradientId = useId();
  const height = useBottomInset() + sizes.tabBar + spacing.lg;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
