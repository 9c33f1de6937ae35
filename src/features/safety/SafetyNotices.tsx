import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { StatusIcon } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { acknowledgeKit, readKitChange, type KitChange } from '../../core/kit/kitAcknowledgement';
import type { Session } from '../../core/profiles/session';
import { useBackupBanner } from '../../state/backupHooks';
import { useSession, useVault } from '../../state/hooks';
import { navigateToTarget, useAppNavigation } from '../../state/navigation';
import { useVaultQuery } from '../../state/vaultHooks';
import { describeStepCount, describeUncopiedChanges } from './safetySteps';
import { useSafetySteps, type SafetyStatus } from './useSafetySteps';

function loadKitChange({ vault }: Session): Promise<KitChange | null> {
  return readKitChange(vault);
}

function KitChangeNotice(): ReactNode {
  const vault = useVault();
  const { data: change, refetch } = useVaultQuery(loadKitChange, ['keySlot']);
  if (!change) return null;

  const acknowledge = (): Promise<void> => acknowledgeKit(vault, change.kitId).then(refetch);
  return (
    <Banner
      tone="warning"
      icon={LifeBuoy}
      title={`Kit ${change.kitId} is now the valid Emergency Kit.`}
      message={`The code was replaced on another device. Kit ${change.previousKitId} opens only older backups.`}
      action={{ label: 'Got it', onPress: acknowledge }}
    />
  );
}

function PendingKitNotice({ facts: { kitId, pendingKitId } }: SafetyStatus): ReactNode {
  const navigation = useAppNavigation();
  const { isReadOnly } = useVault();
  if (pendingKitId === null || pendingKitId === kitId || isReadOnly) return null;
  return (
    <Banner
      tone="warning"
      icon={LifeBuoy}
      title={`Kit ${pendingKitId} doesn’t work yet.`}
      message={`Kit ${kitId} stays valid until you finish replacing it.`}
      action={{ label: 'Finish', onPress: () => navigation.navigate('ReplaceKit') }}
    />
  );
}

/** One notice: a backup failure, or else the next step, or else what the outside copy lacks. */
function NextStepNotice({ status }: { status: SafetyStatus | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const { isOwner } = useSession();
  const banner = useBackupBanner();
  const step = status?.steps.find(
    ({ check: { problem }, route }) => problem && problem !== 'vaultEmpty' && route,
  );
  if (banner?.tone === 'danger' || !status || !step?.route) return banner && <Banner {...banner} />;
  const { title, route } = step;
  const lines = [describeStepCount(status.steps), describeUncopiedChanges(status.facts, isOwner)];
  return (
    <Card>
      <Row
        title={title}
        isTitleStrong
        subtitle={lines.filter(Boolean).join('\n')}
        leading={<StatusIcon icon={LifeBuoy} tone="warning" size={40} />}
        hasChevron
        onPress={() => navigateToTarget(navigation, route)}
      />
    </Card>
  );
}

export function SafetyNotices(): ReactNode {
  const { data: status, isLoading } = useSafetySteps();
  return (
    <>
      <KitChangeNotice />
      {status && <PendingKitNotice {...status} />}
      {!isLoading && <NextStepNotice status={status} />}
    </>
  );
}
