import Archive from 'lucide-react-native/icons/archive';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusIcon } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { listPeerDevices } from '../../core/sync/devices';
import { formatCount } from '../../core/text/formatCount';
import { eraseEverything } from '../../core/vault/wipeVault';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { lockApp } from '../../state/sessionThunks';
import { useProfiles, useSummaries } from '../../state/vaultHooks';

export function EraseEverythingScreen(): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const recordCount = useSummaries('family').length;
  const profileCount = useProfiles().length;
  const peerCount = listPeerDevices(session.vault).length;
  const [isErasing, setIsErasing] = useState(false);

  async function confirmErase(): Promise<void> {
    const reason = 'erase everything on this device, for good';
    if (!(await dispatch(authenticateUser(reason, { requiresPin: true })))) return;
    setIsErasing(true);
    // lockApp finishes an interrupted erase, or shows that the device's storage failed.
    await eraseEverything(session).catch(() => undefined);
    await dispatch(lockApp());
  }

  return (
    <DetailScreen
      title="Erase everything?"
      subtitle="This can’t be undone, and the recovery code alone won’t bring anything back."
      backLabel="Settings"
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label="Erase this device’s vault"
            variant="danger"
            isLoading={isErasing}
            onPress={confirmErase}
          />
          <Button
            label="Save a backup elsewhere first"
            variant="text"
            isDisabled={isErasing}
            onPress={() => navigation.navigate('Backups')}
          />
        </>
      }
    >
      <Section label="Erased from this device">
        <Row
          leading={<StatusIcon icon={Users} tone="danger" size={36} />}
          title={`${formatCount(recordCount, 'record')} in ${formatCount(profileCount, 'profile')}`}
          subtitle="With their files, history, reminders and Trash"
        />
        <Row
          leading={<StatusIcon icon={Archive} tone="danger" size={36} />}
          title="Every backup inside the app"
          subtitle="Along with your PINs and settings"
        />
      </Section>
      <Section label="Not erased">
        <Row
          leading={<StatusIcon icon={FolderCheck} tone="neutral" size={36} />}
          title="Backups you saved elsewhere"
          subtitle="They still open with the recovery code"
        />
        {peerCount > 0 && (
          <Row
            leading={<StatusIcon icon={MonitorSmartphone} tone="neutral" size={36} />}
            title={formatCount(peerCount, 'paired device')}
            subtitle="Each keeps what it had at its last sync"
          />
        )}
      </Section>
    </DetailScreen>
  );
}
