import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ACCENT_COLORS,
  FIXED_COLORS,
  TONE_COLORS,
  type AccentName,
  type Tone,
} from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  accent?: AccentName;
  size?: number;
}

/** A white icon on a coloured square. It identifies a thing; `StatusIcon` shows a state. */
export function IconTile({ icon: Glyph, accent = 'gray', size = 36 }: IconTileProps): ReactNode {
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View
      aria-hidden
      style={[styles.centered, sizeStyle, { backgroundColor: ACCENT_COLORS[accent] }]}
    >
      <Glyph size={Math.round(size * 0.55)} color={FIXED_COLORS.onAccent} />
    </View>
  );
}

interface StatusIconProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function StatusIcon({ icon, tone, size = 48 }: StatusIconProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = TONE_COLORS[tone];
  const sizeStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.centered, sizeStyle, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
