import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatCount } from '../../core/text/formatCount';
import { formatFileSize } from '../../core/text/formatFileSize';
import { useBackupStatus } from '../../state/backupHooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { createStyles } from '../../theme/createStyles';
import { describeBackupStatus } from './describeBackups';

export function BackupStatusLine(): ReactNode {
  const styles = useStyles();
  const status = useBackupStatus();
  const nowMs = useNow();
  // The space holds the line's height while the status loads.
  const { text, tone } = status
    ? describeBackupStatus(status, nowMs)
    : { text: ' ', tone: 'neutral' as const };
  return (
    <View style={styles.line}>
      {tone !== 'neutral' && <View style={[styles.dot, styles[tone]]} />}
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function BackupSafetyRow(): ReactNode {
  const navigation = useAppNavigation();
  const { lastBackup, backupCount = 0 } = useBackupStatus() ?? {};
  return (
    <Row
      hasChevron
      title="Backup and export"
      subtitle={
        lastBackup
          ? `${formatCount(backupCount, 'backup')} · ${formatFileSize(lastBackup.size)}`
          : 'Back up, restore, export or import'
      }
      leading={<IconTile icon={Archive} accent="indigo" />}
      onPress={() => navigation.navigate('Backups')}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
}));
