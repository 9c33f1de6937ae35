import { useState, type ReactNode } from 'react';

import { RecoveryCodeEntry } from '../../components/RecoveryCodeEntry';
import { RecoveryPinsFlow } from '../../components/RecoveryPinsFlow';
import { checkRecoveryCode, recoverVault } from '../../core/vault/recoverVault';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { enterSession } from '../../state/sessionThunks';

export function RecoverVaultScreen(): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [accepted, setAccepted] = useState<{ code: string; hasOwnerPin: boolean } | null>(null);

  if (accepted) {
    return (
      <RecoveryPinsFlow
        hasOwnerPin={accepted.hasOwnerPin}
        onBack={() => setAccepted(null)}
        onChoose={async (pins) => {
          const session = await recoverVault(services, accepted.code, pins);
          await dispatch(enterSession(session));
          // The stored biometric key belongs to the old PIN.
          await dispatch(updateDeviceSettings({ biometricUnlock: 'off' }));
        }}
      />
    );
  }

  return (
    <RecoveryCodeEntry
      services={services}
      submitLabel="Continue"
      onBack={() => navigation.goBack()}
      onSubmit={async (code) => setAccepted({ code, ...(await checkRecoveryCode(services, code)) })}
    />
  );
}
