import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import { wipeVault } from '../../core/vault/wipeVault';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { lockApp } from '../../state/sessionThunks';

const CONTENT_BY_CAUSE = {
  recoveryRequired: {
    icon: LifeBuoy,
    title: 'This vault needs its recovery code',
    message:
      'Your records are still here, but this device no longer has the key that goes with your PIN. That can happen after a device is restored or reset.',
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'Update Kinfolio to open this vault',
    message: 'A newer version of the app saved it. Nothing has been changed.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'The vault couldn’t be read',
    message:
      'Nothing has been changed. Try again, or restart the device. If that doesn’t help, restore a backup.',
  },
};

export function UnopenableVaultScreen({
  cause,
}: {
  cause: keyof typeof CONTENT_BY_CAUSE;
}): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const { icon, title, message } = CONTENT_BY_CAUSE[cause];

  async function eraseVault(): Promise<void> {
    await wipeVault(services, 'discard');
    await dispatch(lockApp());
  }

  return (
    <FlowScreen
      status={{ icon, tone: cause === 'failed' ? 'warning' : 'brand' }}
      title={title}
      message={message}
      footer={
        <>
          {cause === 'recoveryRequired' ? (
            <Button label="Use recovery code" onPress={() => navigation.navigate('RecoverVault')} />
          ) : (
            <Button label="Try again" onPress={() => dispatch(lockApp())} />
          )}
          {cause !== 'newerFormat' && (
            <>
              <Button
                label="Restore from a backup"
                variant="text"
                onPress={() => navigation.navigate('Restore')}
              />
              <Button
                label="Erase and start again"
                variant="dangerText"
                onPress={() => setIsConfirmingErase(true)}
              />
            </>
          )}
        </>
      }
    >
      <ConfirmTaskSheet
        isDestructive
        isOpen={isConfirmingErase}
        onClose={() => setIsConfirmingErase(false)}
        title="Erase this vault?"
        message="Every record and file in it is deleted from this device for good. Backups are kept, and only the recovery code opens them."
        confirmLabel="Erase the vault"
        runTask={eraseVault}
      />
    </FlowScreen>
  );
}
