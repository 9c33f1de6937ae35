import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { NewPinFlow } from '../../components/NewPinFlow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { joinVault } from '../../core/sync/completePairing';
import { parseDeviceName } from '../../core/sync/devices';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { unlockApp } from '../../state/unlockThunks';
import { PairingFacts } from './PairingFacts';
import { PairingFlow } from './PairingFlow';
import { INPUT_MESSAGES } from './syncText';

/** The PIN comes before the code, so that the owner never waits with a connection open. */
type Step = { name: 'deviceName' | 'pin' } | { name: 'pairing'; pin: string };

export function JoinVaultScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [step, setStep] = useState<Step>({ name: 'deviceName' });
  const [deviceName, setDeviceName] = useState(services.device.getInfo().modelName);
  const [nameErrorMessage, setNameErrorMessage] = useState<string>();
  const showNameStep = (): void => setStep({ name: 'deviceName' });

  function submitName(): void {
    try {
      setDeviceName(parseDeviceName(deviceName));
      setStep({ name: 'pin' });
    } catch (error) {
      setNameErrorMessage(describeError(error, INPUT_MESSAGES));
    }
  }

  if (step.name === 'pin') {
    return (
      <NewPinFlow onBack={showNameStep} onChoose={(pin) => setStep({ name: 'pairing', pin })} />
    );
  }
  if (step.name === 'pairing') {
    return (
      <PairingFlow
        device={{ services, session: null, deviceName }}
        initialMode="scan"
        onBack={showNameStep}
        finishPairing={async (link, onProgress) => {
          await dispatch(unlockApp(() => joinVault(link, step.pin, onProgress)));
        }}
      />
    );
  }
  return (
    <FlowScreen
      title="Join your family’s vault"
      message="You need the vault’s owner, and a device that already has the vault."
      onBack={navigation.goBack}
      footer={<Button label="Continue" onPress={submitName} />}
    >
      <TextField
        isOutlined
        label="Name for this device"
        hint="Your family sees it in their list of devices."
        returnKeyType="done"
        value={deviceName}
        error={nameErrorMessage}
        onChangeText={(text) => {
          setDeviceName(text);
          setNameErrorMessage(undefined);
        }}
        onSubmitEditing={submitName}
      />
      <PairingFacts />
    </FlowScreen>
  );
}
