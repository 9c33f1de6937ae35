import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';

import { BACKUP_MESSAGES } from '../../components/backupMessages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressRow } from '../../components/ProgressRow';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Skeleton } from '../../components/Skeleton';
import { StatusHeader } from '../../components/StatusHeader';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { useToast } from '../../components/toast/useToast';
import type { BackupStatus } from '../../core/backup/backupStatus';
import { createManualBackup, shareBackup } from '../../core/backup/runBackups';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { useBackupBanner, useBackupStatus } from '../../state/backupHooks';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useProgress } from '../../state/useProgress';
import { BackupList } from './BackupList';
import { describeBackupStatus, describeLocation, describeSchedule } from './describeBackups';
import { TransferSection } from './TransferSection';

const STATUS_ICONS = { success: Check, neutral: Archive, danger: TriangleAlert };

function StatusSummary({ status, nowMs }: { status: BackupStatus; nowMs: number }): ReactNode {
  const { text, tone } = describeBackupStatus(status, nowMs);
  return (
    <StatusHeader
      icon={STATUS_ICONS[tone]}
      tone={tone}
      title={text}
      message={describeSchedule(status, nowMs)}
    />
  );
}

export function BackupsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { vault, isOwner } = useSession();
  const { showToast, hideToast } = useToast();
  const showError = useErrorToast(BACKUP_MESSAGES);
  const status = useBackupStatus();
  const banner = useBackupBanner();
  const nowMs = useNow();
  const { fraction, runWithProgress } = useProgress();
  const [task, setTask] = useState<'backup' | 'share'>('backup');
  const isBusy = fraction !== null;
  // A toast would otherwise cover the next screen's buttons.
  useEffect(() => navigation.addListener('blur', hideToast), [navigation, hideToast]);

  async function runTask(nextTask: typeof task): Promise<void> {
    setTask(nextTask);
    try {
      const operation = nextTask === 'backup' ? createManualBackup : shareBackup;
      await runWithProgress((onProgress) => operation(vault, onProgress));
      if (nextTask === 'backup') showToast({ message: 'Backed up and checked', tone: 'success' });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <DetailScreen
      title="Backup and export"
      subtitle="Backups are encrypted and hold every profile"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Backup now"
          isLoading={isBusy && task === 'backup'}
          isDisabled={isBusy}
          onPress={() => runTask('backup')}
        />
      }
    >
      {status ? (
        <Card>
          <StatusSummary status={status} nowMs={nowMs} />
          {isBusy && (
            <ProgressRow
              label={task === 'backup' ? 'Backing up' : 'Preparing the copy'}
              fraction={fraction}
            />
          )}
        </Card>
      ) : (
        <Skeleton rowCount={1} />
      )}
      {banner && status?.failures.backup ? (
        // The card above already says that it failed, and the banner's action opens this screen.
        <Banner tone={banner.tone} message={banner.message} />
      ) : (
        banner && <Banner {...banner} />
      )}
      <Card>
        <Row
          hasChevron
          title="Backup location"
          subtitle={status && describeLocation(status, nowMs)}
          leading={<IconTile icon={Folder} accent="blue" />}
          isDisabled={isBusy}
          onPress={() => navigation.navigate('BackupLocation', { isOnboarding: false })}
        />
        <Row
          hasChevron
          title="Save a copy"
          subtitle={
            status?.lastSharedAt
              ? `Last used ${formatTimeAgo(status.lastSharedAt, nowMs)}`
              : 'Send it to a drive, a computer or yourself'
          }
          leading={<IconTile icon={Share} accent="indigo" />}
          isDisabled={isBusy}
          onPress={() => runTask('share')}
        />
        <Row
          hasChevron
          title="Restore"
          subtitle={isOwner ? 'From a backup below, or from a file' : 'Only the owner can restore'}
          leading={<IconTile icon={ArchiveRestore} accent="gold" />}
          isDisabled={isBusy || !isOwner}
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
      <BackupList isDisabled={isBusy} />
      <TransferSection />
    </DetailScreen>
  );
}
