import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useEffectEvent, type ReactNode } from 'react';

import { BACKUP_MESSAGES } from '../../../components/backupMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressRow } from '../../../components/ProgressRow';
import { RecoveryCodeEntry } from '../../../components/RecoveryCodeEntry';
import { RecoveryPinsFlow } from '../../../components/RecoveryPinsFlow';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { listAllLocalBackups, type LocalBackup } from '../../../core/backup/localBackups';
import { suspendPruning } from '../../../core/backup/suspendPruning';
import type { Session } from '../../../core/profiles/session';
import { authenticateUser } from '../../../state/authentication';
import { useAppDispatch, useServices, useSession } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useLockWhenUnattended } from '../../../state/useLockWhenUnattended';
import { useQuery } from '../../../state/useQuery';
import { useVaultRevision } from '../../../state/vaultHooks';
import { BackupCard } from './BackupCard';
import { ChooseBackupStep } from './ChooseBackupStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { useRestoreFlow } from './useRestoreFlow';

interface RestoreFlowProps {
  session: Session | null;
  /** An in-app backup that was already chosen. */
  backupPath?: string;
  /** Changes when the in-app backups do. */
  revision?: number;
}

function RestoreFlow({ session, backupPath, revision }: RestoreFlowProps): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const loadBackups = useCallback(() => listAllLocalBackups(services), [services]);
  const query = useQuery(loadBackups, revision);
  const flow = useRestoreFlow(session);
  const { step, setStep, fraction } = flow;
  const hasKeysInState = 'plan' in step || (step.name === 'failed' && step.review !== undefined);
  useLockWhenUnattended(session === null && hasKeysInState);

  // Otherwise a new backup could delete the one that is about to be restored.
  useEffect(() => suspendPruning(services), [services]);

  const chosenBackup = query.data?.find(({ path }) => path === backupPath);
  const hasChosenBackup = chosenBackup !== undefined;
  const openChosenBackup = useEffectEvent(() => flow.openLocalBackup(chosenBackup as LocalBackup));
  useEffect(() => {
    if (hasChosenBackup) void openChosenBackup();
  }, [hasChosenBackup]);

  function leaveBackup(): void {
    if (backupPath) navigation.goBack();
    else setStep({ name: 'choose' });
  }

  switch (step.name) {
    case 'choose':
      if (backupPath && (query.isLoading || hasChosenBackup)) {
        return <ProgressStep task="checking" fraction={0} />;
      }
      return (
        <ChooseBackupStep
          query={query}
          vaultId={session?.vault.vaultId}
          onSelect={flow.openLocalBackup}
          onPickFile={flow.pickFile}
          onBack={navigation.goBack}
        />
      );
    case 'checking':
    case 'restoring':
      return <ProgressStep task={step.name} fraction={fraction ?? 0} />;
    case 'code':
      return (
        <RecoveryCodeEntry
          services={services}
          submitLabel="Continue"
          messagesByCode={BACKUP_MESSAGES}
          onBack={leaveBackup}
          onSubmit={(code) => flow.submitCode(step.source, code)}
        >
          <BackupCard source={step.source}>
            {!!fraction && <ProgressRow label="Checking the backup" fraction={fraction} />}
          </BackupCard>
        </RecoveryCodeEntry>
      );
    case 'review': {
      const usesPin = step.plan.access.enteredKitId === null;
      const showCodeStep = (): void => setStep({ name: 'code', source: step.source });
      const confirmRestore = async (): Promise<void> => {
        if (!usesPin) return setStep({ ...step, name: 'pins' });
        if (await dispatch(authenticateUser('restore this backup', { requiresPin: true }))) {
          await flow.runRestore(step, null);
        }
      };
      return (
        <ReviewStep
          source={step.source}
          plan={step.plan}
          onConfirm={confirmRestore}
          onUseCode={showCodeStep}
          onBack={step.plan.replacingKitId ? showCodeStep : leaveBackup}
        />
      );
    }
    case 'pins':
      return (
        <RecoveryPinsFlow
          hasOwnerPin={step.plan.hasOwnerPin}
          onBack={() => setStep({ ...step, name: 'review' })}
          onChoose={(pins) => flow.runRestore(step, pins)}
        />
      );
    case 'failed': {
      const { review } = step;
      return (
        <FailureStep
          failure={step}
          backups={query.data ?? []}
          onSelect={flow.openLocalBackup}
          onPickFile={flow.pickFile}
          onRetry={review && (() => setStep({ ...review, name: 'review' }))}
          onBack={leaveBackup}
        />
      );
    }
  }
}

export function PublicRestoreScreen(): ReactNode {
  return <RestoreFlow session={null} />;
}

export function SessionRestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const revision = useVaultRevision(['backup']);
  if (session.isOwner) {
    return (
      <RestoreFlow session={session} backupPath={route.params?.backupPath} revision={revision} />
    );
  }
  return (
    <DetailScreen title="Restore" onBack={navigation.goBack}>
      <EmptyState
        icon={Lock}
        title="Only the owner can restore"
        message="A restore replaces every profile’s records. Switch to the owner’s profile to do it."
      />
    </DetailScreen>
  );
}
