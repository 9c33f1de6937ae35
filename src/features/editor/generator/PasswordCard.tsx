import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import {
  getPasswordStrength,
  type PasswordStrength,
} from '../../../core/passwords/getPasswordStrength';
import type { ColorName } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import type { PasswordGenerator } from './usePasswordGenerator';

const LEVELS: Record<PasswordStrength['level'], { label: string; color: ColorName }> = {
  weak: { label: 'Weak', color: 'danger' },
  fair: { label: 'Fair', color: 'warning' },
  good: { label: 'Good', color: 'success' },
  strong: { label: 'Strong', color: 'success' },
};

function getCharacterColor(character: string): ColorName {
  if (/[a-z]/i.test(character)) return 'text';
  return /\d/.test(character) ? 'brand' : 'textMuted';
}

/** The password, with its strength meter and its actions. */
export function PasswordCard({ generator }: { generator: PasswordGenerator }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { level, entropyBits } = getPasswordStrength(generator.options);
  const { label, color } = LEVELS[level];
  const levelIndex = Object.keys(LEVELS).indexOf(level);

  return (
    <Card isPadded>
      <View style={styles.password}>
        <Text testID="generated-password" variant="code" isCentered>
          {[...generator.password].map((character, index) => (
            <Text key={index} variant="code" color={getCharacterColor(character)}>
              {character}
            </Text>
          ))}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {Object.keys(LEVELS).map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= levelIndex && { backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <View accessible aria-live="polite" style={styles.strength}>
          <Text variant="bodyStrong" color={color}>
            {label}
          </Text>
          <Text variant="secondary" color="textMuted">
            {Math.floor(entropyBits)} random bits
          </Text>
        </View>
        <IconButton
          icon={RefreshCw}
          label="New password"
          onPress={() => generator.regeneratePassword()}
        />
        <IconButton icon={Copy} label="Copy" onPress={generator.copyPassword} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // Three lines hold the longest password, so the slider stays in place while it is dragged.
  password: { minHeight: 84, justifyContent: 'center' },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.surfaceVariant },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  strength: { flex: 1 },
}));
