import Folder from 'lucide-react-native/icons/folder';
import Laptop from 'lucide-react-native/icons/laptop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { BACKUP_MESSAGES } from '../../../components/backupMessages';
import { BenefitList } from '../../../components/BenefitList';
import { Button } from '../../../components/Button';
import { useLocale } from '../../../components/componentContext';
import { describeError } from '../../../components/describeError';
import { Row } from '../../../components/Row';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { Section } from '../../../components/Section';
import type { LocalBackup } from '../../../core/backup/localBackups';
import { hasErrorCode } from '../../../core/errors';
import { useNow } from '../../../state/useNow';
import { formatBackupTime } from '../describeBackups';
import type { RestoreFailure } from './useRestoreFlow';

const DAMAGED_FILE_OPTIONS = [
  {
    icon: Folder,
    accent: 'blue',
    title: 'Look for an older copy',
    subtitle: 'The same folder may hold one. The date is in each file’s name.',
  },
  {
    icon: Laptop,
    accent: 'gray',
    title: 'Try it on a computer',
    subtitle: 'Unpack the file and open recover.html, which may still read the records.',
  },
] as const;

interface FailureStepProps {
  failure: RestoreFailure;
  /** Newest first within a vault. */
  backups: readonly LocalBackup[];
  onSelect: (backup: LocalBackup) => Promise<void>;
  onPickFile: () => Promise<void>;
  onRetry?: () => void;
  onBack: () => void;
}

function findOlderBackup(
  backups: readonly LocalBackup[],
  { vaultId, sequence }: LocalBackup,
): LocalBackup | undefined {
  return backups.find(
    (backup) => backup.header && backup.vaultId === vaultId && backup.sequence < sequence,
  );
}

export function FailureStep({
  failure: { error, localBackup },
  backups,
  onSelect,
  onPickFile,
  onRetry,
  onBack,
}: FailureStepProps): ReactNode {
  const locale = useLocale();
  const nowMs = useNow();
  const isDamaged = hasErrorCode(error, 'backupDamaged') || hasErrorCode(error, 'backupTruncated');
  const olderBackup = isDamaged && localBackup ? findOlderBackup(backups, localBackup) : undefined;

  return (
    <FlowScreen
      status={{ icon: TriangleAlert, tone: 'warning' }}
      title={onRetry ? 'The restore didn’t finish' : 'This can’t be restored'}
      message={`${describeError(error, BACKUP_MESSAGES)} Nothing has been changed.`}
      onBack={onBack}
      footer={
        onRetry ? (
          <Button label="Try again" onPress={onRetry} />
        ) : (
          <Button
            label={localBackup ? 'Choose a backup file' : 'Choose another file'}
            variant={olderBackup ? 'tonal' : 'filled'}
            onPress={onPickFile}
          />
        )
      }
    >
      {olderBackup?.header && (
        <Section>
          <Row
            hasChevron
            isTitleStrong
            title="Try the backup before it"
            subtitle={formatBackupTime(olderBackup.header.createdAt, nowMs, locale)}
            onPress={() => onSelect(olderBackup)}
          />
        </Section>
      )}
      {isDamaged && !localBackup && <BenefitList benefits={DAMAGED_FILE_OPTIONS} />}
    </FlowScreen>
  );
}
