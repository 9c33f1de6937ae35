import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radii.badge },
}));
