import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { RecoveryCodeInput } from '../../components/fields/RecoveryCodeInput';
import { RecoveryPinsFlow } from '../../components/RecoveryPinsFlow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { checkRecoveryCode, recoverVault } from '../../core/vault/recoverVault';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { enterSession } from '../../state/sessionThunks';

export function RecoverVaultScreen(): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [groups, setGroups] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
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

  async function submitCode(code: string): Promise<void> {
    try {
      setAccepted({ code, ...(await checkRecoveryCode(services, code)) });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <FlowScreen
      onBack={() => navigation.goBack()}
      title="Enter the recovery code"
      message="It is printed on the Emergency Kit."
      footer={<Button label="Continue" onPress={() => submitCode(groups.join(''))} />}
    >
      <RecoveryCodeInput groups={groups} onChange={setGroups} error={errorMessage} />
    </FlowScreen>
  );
}
