import { useEffect, useRef, useState } from 'react';

import type { BackupArchive } from '../../../core/backup/archive';
import { BackupError } from '../../../core/backup/BackupError';
import {
  readArchiveFile,
  readLocalBackup,
  type LocalBackup,
} from '../../../core/backup/localBackups';
import { closeBackup } from '../../../core/backup/openBackup';
import {
  canRestoreWithPin,
  prepareRestore,
  type RestorePlan,
} from '../../../core/backup/restore/prepareRestore';
import { hasErrorCode } from '../../../core/errors';
import type { Session } from '../../../core/profiles/session';
import { removeQuietly } from '../../../core/storage/files';
import type { RecoveryPins } from '../../../core/vault/recoverVault';
import { restoreAndEnterVault } from '../../../state/backupThunks';
import { useAppDispatch, useServices } from '../../../state/hooks';
import { useProgress } from '../../../state/useProgress';

export interface BackupSource {
  archive: BackupArchive;
  size: number;
  /** Null for a file that the user picked. */
  localBackup: LocalBackup | null;
}

export interface RestoreFailure {
  name: 'failed';
  error: unknown;
  localBackup: LocalBackup | null;
  /** Set when the backup was good and writing the restored vault failed. */
  review?: ReviewStep;
}

interface ReviewStep {
  name: 'review' | 'pins';
  source: BackupSource;
  plan: RestorePlan;
}

type RestoreStep =
  | { name: 'choose' | 'checking' | 'restoring' }
  | { name: 'code'; source: BackupSource }
  | ReviewStep
  | RestoreFailure;

interface RestoreFlow {
  step: RestoreStep;
  setStep: (step: RestoreStep) => void;
  fraction: number | null;
  openLocalBackup: (backup: LocalBackup) => Promise<void>;
  pickFile: () => Promise<void>;
  /** Rejects when the code is at fault, so that the code screen keeps what was typed. */
  submitCode: (source: BackupSource, code: string) => Promise<void>;
  runRestore: (review: ReviewStep, pins: RecoveryPins | null) => Promise<void>;
}

function isCodeError(error: unknown): boolean {
  return hasErrorCode(error, 'wrongRecoveryCode') || hasErrorCode(error, 'recoveryCodeReplaced');
}

/** The steps of a restore. The plan's keys stay in component state, and are zeroed on leaving. */
export function useRestoreFlow(session: Session | null): RestoreFlow {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });
  const { fraction, runWithProgress } = useProgress();
  const cleanupTasksRef = useRef<(() => unknown)[] | null>([]);

  useEffect(() => {
    const cleanupTasks: (() => unknown)[] = [];
    cleanupTasksRef.current = cleanupTasks;
    return () => {
      cleanupTasksRef.current = null;
      for (const runTask of cleanupTasks) runTask();
    };
  }, []);

  function runOnUnmount(task: () => unknown): void {
    if (cleanupTasksRef.current) cleanupTasksRef.current.push(task);
    else task();
  }

  async function checkBackup(source: BackupSource, code: string | null): Promise<void> {
    try {
      const request = { archive: source.archive, session, code };
      const plan = await runWithProgress((onProgress) =>
        prepareRestore(services, request, onProgress),
      );
      runOnUnmount(() => closeBackup(plan.backup));
      setStep({ name: 'review', source, plan });
    } catch (error) {
      if (isCodeError(error)) throw error;
      setStep({ name: 'failed', error, localBackup: source.localBackup });
    }
  }

  async function openSource(source: BackupSource): Promise<void> {
    if (session && (await canRestoreWithPin(session, source.archive))) {
      setStep({ name: 'checking' });
      await checkBackup(source, null);
    } else {
      setStep({ name: 'code', source });
    }
  }

  return {
    step,
    setStep,
    fraction,
    submitCode: checkBackup,

    async openLocalBackup(localBackup) {
      try {
        const archive = await readLocalBackup(services, localBackup);
        await openSource({ archive, size: localBackup.size, localBackup });
      } catch (error) {
        setStep({ name: 'failed', error, localBackup });
      }
    },

    async pickFile() {
      try {
        const file = await services.filePicker.pickDocument();
        if (!file) return;
        runOnUnmount(() => removeQuietly(services.fileSystem, file.path));
        const archive = await readArchiveFile(services, file.path);
        await openSource({ archive, size: file.size, localBackup: null });
      } catch (error) {
        setStep({ name: 'failed', error, localBackup: null });
      }
    },

    async runRestore(review, pins) {
      setStep({ name: 'restoring' });
      try {
        await runWithProgress((onProgress) =>
          dispatch(restoreAndEnterVault(review.plan, pins, onProgress)),
        );
      } catch (error) {
        const isRetryable = !(error instanceof BackupError);
        const { localBackup } = review.source;
        setStep({ name: 'failed', error, localBackup, review: isRetryable ? review : undefined });
      }
    },
  };
}
