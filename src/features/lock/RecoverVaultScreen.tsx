import { useState, type ReactNode } from 'react';

import { RecoveryCodeEntry } from '../../components/RecoveryCodeEntry';
import { RecoveryPinsFlow } from '../../components/RecoveryPinsFlow';
import { checkRecoveryCode, recoverVault } from '../../core/vault/recoverVault';
import { disableBiometricUnlock } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { unlockApp } from '../../state/unlockThunks';
import { useLockWhenUnattended } from '../../state/useLockWhenUnattended';

export function RecoverVaultScreen(): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [accepted, setAccepted] = useState<{ code: string; hasOwnerPin: boolean } | null>(null);
  useLockWhenUnattended(accepted !== null);

  if (accepted) {
    return (
      <RecoveryPinsFlow
        hasOwnerPin={accepted.hasOwnerPin}
        onBack={() => setAccepted(null)}
        onChoose={async (pins) => {
          await dispatch(
            unlockApp(async () => {
              const { vault } = await recoverVault(services, accepted.code, pins);
              // The stored biometric key belongs to the old PIN. If it stays, unlocking discards it.
              await dispatch(disableBiometricUnlock()).catch(() => undefined);
              return vault;
            }),
          );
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
