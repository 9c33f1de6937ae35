import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_STYLES } from '../../theme/typography';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  const lineHeight = TEXT_STYLES.secondary.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View style={styles.row}>
      {error ? (
        <View style={[styles.icon, { height: lineHeight }]}>
          <Icon icon={CircleAlert} size={16} color="danger" />
        </View>
      ) : null}
      <Text
        role={error ? 'alert' : undefined}
        variant="secondary"
        color={error ? 'danger' : 'textMuted'}
        style={styles.text}
      >
        {error || hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
