import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import { useToast } from '../../components/toast/useToast';
import { deleteOldKitBackups } from '../../core/backup/oldKitBackups';
import { readOldKitStatus, type OldKitStatus } from '../../core/kit/oldKitStatus';
import type { Session } from '../../core/profiles/session';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useVaultQuery } from '../../state/vaultHooks';
import { StepRow } from './StepRow';

const DELETION_MESSAGES = {
  locationUnavailable: 'The backup folder can’t be reached. Reconnect it and try again.',
};

function loadStatus({ vault }: Session): Promise<OldKitStatus | null> {
  return readOldKitStatus(vault);
}

function DeleteOldBackupsRow({ oldBackupCount }: OldKitStatus): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const backupsText = formatCount(oldBackupCount, 'old backup');

  async function deleteBackups(): Promise<void> {
    await deleteOldKitBackups(session);
    showToast({ message: 'Old backups deleted' });
  }

  return (
    <>
      <Row
        title={`Delete ${backupsText}`}
        titleColor="danger"
        subtitle="Do this if someone else may have the old code"
        leading={<Icon icon={Trash} size={22} color="danger" />}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmTaskSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Delete ${backupsText}?`}
        message="They are deleted for good from this device and the backup folder, once a backup for the new kit has been checked. Delete any copies that you sent elsewhere yourself."
        confirmLabel="Delete"
        isDestructive
        messagesByCode={DELETION_MESSAGES}
        runTask={deleteBackups}
      />
    </>
  );
}

/** Shown while the old kit is still needed or still opens a backup, or with `isAlwaysShown`. */
export function OldKitSection({ isAlwaysShown }: { isAlwaysShown?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { data: status } = useVaultQuery(loadStatus);
  if (!status) return null;
  const { oldBackupCount, unsyncedDeviceNames, pairedDeviceCount, hasLocation, hasNewOutsideCopy } =
    status;
  const haveDevicesSynced = unsyncedDeviceNames.length === 0;
  const isOldKitNeeded = !haveDevicesSynced || !hasNewOutsideCopy;
  if (!isOldKitNeeded && oldBackupCount === 0 && !isAlwaysShown) return null;

  function openCopyStep(): void {
    if (hasLocation) navigation.navigate('Backups');
    else navigation.navigate('BackupLocation', { isOnboarding: false });
  }

  return (
    <Section
      label={
        isOldKitNeeded ? 'Keep the old kit until these are done' : 'You can destroy the old kit'
      }
      footer="The old code still opens any backup that was made before it was replaced."
    >
      <StepRow
        title={
          hasNewOutsideCopy
            ? 'Your backup folder has a new backup'
            : 'Save a new backup to a folder'
        }
        isDone={hasNewOutsideCopy}
        onPress={openCopyStep}
      />
      {pairedDeviceCount > 0 && (
        <StepRow
          title={
            haveDevicesSynced ? 'Every paired device has the new kit' : 'Update your paired devices'
          }
          isDone={haveDevicesSynced}
          note={haveDevicesSynced ? null : `Sync with ${unsyncedDeviceNames.join(', ')}`}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {!isOldKitNeeded && oldBackupCount > 0 && <DeleteOldBackupsRow {...status} />}
    </Section>
  );
}
