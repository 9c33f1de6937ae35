import { useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { useLocale } from '../../components/componentContext';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { useToast } from '../../components/toast/useToast';
import { deleteBackups } from '../../core/backup/deleteBackups';
import { listAllLocalBackups, type LocalBackup } from '../../core/backup/localBackups';
import type { Session } from '../../core/profiles/session';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useVaultQuery } from '../../state/vaultHooks';
import { BackupSections } from './BackupSections';
import { formatBackupTime } from './describeBackups';

const ACTIONS: Option<'restore' | 'delete'>[] = [
  { value: 'restore', label: 'Restore this backup', description: 'First see what it holds' },
  { value: 'delete', label: 'Delete this backup', isDestructive: true },
];

function loadBackups({ vault }: Session): Promise<LocalBackup[]> {
  return listAllLocalBackups(vault.services);
}

/** One of the newest 7 opens Restore. Backups that are never pruned can also be deleted. */
export function BackupList({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const { showToast } = useToast();
  const query = useVaultQuery(loadBackups, ['backup']);
  const [selectedBackup, setSelectedBackup] = useState<LocalBackup | null>(null);
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion' | null>(null);
  const { vaultId } = session.vault;

  function openRestore({ path }: LocalBackup): void {
    navigation.navigate('Restore', { backupPath: path });
  }

  function selectBackup(backup: LocalBackup): void {
    const isPrunedAutomatically = backup.vaultId === vaultId && backup.kind !== 'kept';
    if (!session.isOwner || isPrunedAutomatically) return openRestore(backup);
    setSelectedBackup(backup);
    setOpenSheet('actions');
  }

  async function deleteBackup(backup: LocalBackup): Promise<void> {
    setOpenSheet(null);
    if (!(await dispatch(authenticateUser('delete this backup')))) return;
    await deleteBackups(session, [backup]);
    showToast({ message: 'Backup deleted' });
  }

  return (
    <>
      <AsyncContent query={query} errorTitle="The backups couldn’t be listed">
        {(backups) => (
          <BackupSections
            backups={backups}
            vaultId={vaultId}
            isDisabled={isDisabled}
            onSelect={selectBackup}
          />
        )}
      </AsyncContent>
      {selectedBackup && (
        <>
          <OptionSheet
            isOpen={openSheet === 'actions'}
            onClose={() => setOpenSheet((sheet) => (sheet === 'actions' ? null : sheet))}
            title={
              selectedBackup.header
                ? formatBackupTime(selectedBackup.header.createdAt, nowMs, locale)
                : 'Unreadable backup'
            }
            options={ACTIONS}
            onSelect={(action) =>
              action === 'restore' ? openRestore(selectedBackup) : setOpenSheet('deletion')
            }
          />
          <ConfirmSheet
            isDestructive
            isOpen={openSheet === 'deletion'}
            onClose={() => setOpenSheet(null)}
            title="Delete this backup?"
            message="It may be the only copy of some records. This can’t be undone."
            confirmLabel="Delete backup"
            onConfirm={() => deleteBackup(selectedBackup)}
          />
        </>
      )}
    </>
  );
}
