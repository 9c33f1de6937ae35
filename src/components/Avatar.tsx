import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, FIXED_COLORS } from '../theme/colors';
import { Text } from './Text';

const MIN_INITIAL_SIZE = 18;

interface AvatarProps {
  name: string;
  /** One of the values of `ACCENT_COLORS`. */
  color?: string;
  size?: number;
}

export function Avatar({ name, color = ACCENT_COLORS.indigo, size = 44 }: AvatarProps): ReactNode {
  // Destructuring iterates by code point, which keeps a surrogate pair whole.
  const [initial = ''] = name.trim();
  const fontSize = Math.max(MIN_INITIAL_SIZE, size * 0.42);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
      ]}
    >
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25, color: FIXED_COLORS.onAccent }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
