import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { NET_WORTH_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

export const SURFACE_PADDING = 18;

/** The navy card, in both colour schemes. */
export function NetWorthSurface({ children }: { children: ReactNode }): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={NET_WORTH_COLORS.gradientStart} />
              <Stop offset="1" stopColor={NET_WORTH_COLORS.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: SURFACE_PADDING,
    borderRadius: RADII.card,
    backgroundColor: NET_WORTH_COLORS.gradientEnd,
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export const surfaceTextStyles = StyleSheet.create({
  text: { color: NET_WORTH_COLORS.text },
  label: { color: NET_WORTH_COLORS.label },
  gain: { color: NET_WORTH_COLORS.gain },
  loss: { color: NET_WORTH_COLORS.loss },
});
