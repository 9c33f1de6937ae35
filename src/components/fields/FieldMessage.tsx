import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View style={styles.row}>
      {error ? <Icon icon={CircleAlert} size={16} color="danger" /> : null}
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, text: { flex: 1 } });
