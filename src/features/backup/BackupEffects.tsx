import { useCallback, useEffect, useState } from 'react';

import { useToast } from '../../components/toast/useToast';
import { BackupScheduler } from '../../core/backup/BackupScheduler';
import { readBackupStatus } from '../../core/backup/backupStatus';
import type { Session } from '../../core/profiles/session';
import { setBackupStatus, setRestoreToastDue } from '../../state/backupSlice';
import {
  useAppDispatch,
  useAppSelector,
  useBeforeProfileClose,
  useSession,
} from '../../state/hooks';
import { useVaultQuery } from '../../state/vaultHooks';

const STATUS_COLLECTIONS = ['backup', 'record', 'profile', 'rate', 'keySlot'] as const;

function loadStatus({ vault }: Session): ReturnType<typeof readBackupStatus> {
  return readBackupStatus(vault);
}

/** Runs the automatic backups, and keeps the status that several screens show current. */
export function BackupEffects(): null {
  const dispatch = useAppDispatch();
  const { vault } = useSession();
  const { showToast } = useToast();
  const [scheduler] = useState(() => new BackupScheduler(vault));
  const { data: status } = useVaultQuery(loadStatus, STATUS_COLLECTIONS);
  const isRestoreToastDue = useAppSelector((state) => state.backup.isRestoreToastDue);

  useEffect(() => {
    void scheduler.startWatching();
    return () => scheduler.stopWatching();
  }, [scheduler]);
  useBeforeProfileClose(useCallback(() => scheduler.flushEdits(), [scheduler]));

  useEffect(() => {
    if (status) dispatch(setBackupStatus(status));
  }, [dispatch, status]);

  useEffect(() => {
    if (!isRestoreToastDue) return;
    showToast({ message: 'Backup restored', tone: 'success' });
    dispatch(setRestoreToastDue(false));
  }, [dispatch, isRestoreToastDue, showToast]);
  return null;
}
