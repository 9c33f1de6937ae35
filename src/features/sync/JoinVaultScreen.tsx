import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';

import { BenefitList } from '../../components/BenefitList';
import { BiometricsStep } from '../../components/BiometricsStep';
import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { NewPinFlow } from '../../components/NewPinFlow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import type { BiometricType } from '../../core/services/biometrics';
import { joinVault } from '../../core/sync/completePairing';
import { parseDeviceName } from '../../core/sync/devices';
import type { Vault } from '../../core/vault/vault';
import { enableBiometricUnlock } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { unlockApp } from '../../state/unlockThunks';
import { useBiometricType } from '../../state/useBiometricType';
import { useProgress } from '../../state/useProgress';
import { PAIRING_FACTS } from './pairingFacts';
import { PairingFlow } from './PairingFlow';
import { INPUT_MESSAGES } from './syncText';
import { WaitingStep } from './WaitingStep';

/** Every question comes before the code, so that the owner never waits with a connection open. */
type Step =
  | { name: 'deviceName' | 'pin' | 'opening' }
  | { name: 'biometrics'; pin: string; type: BiometricType }
  | { name: 'pairing'; pin: string; usesBiometrics: boolean };

export function JoinVaultScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const biometricType = useBiometricType();
  const [step, setStep] = useState<Step>({ name: 'deviceName' });
  const [deviceName, setDeviceName] = useState(services.device.getInfo().modelName);
  const [nameErrorMessage, setNameErrorMessage] = useState<string>();
  const { fraction, runWithProgress } = useProgress();
  const showNameStep = (): void => setStep({ name: 'deviceName' });

  function submitName(): void {
    try {
      setDeviceName(parseDeviceName(deviceName));
      setStep({ name: 'pin' });
    } catch (error) {
      setNameErrorMessage(describeError(error, INPUT_MESSAGES));
    }
  }

  function submitPin(pin: string): void {
    if (biometricType) setStep({ name: 'biometrics', pin, type: biometricType });
    else setStep({ name: 'pairing', pin, usesBiometrics: false });
  }

  if (step.name === 'pin') return <NewPinFlow onBack={showNameStep} onChoose={submitPin} />;
  if (step.name === 'biometrics') {
    return (
      <BiometricsStep
        type={step.type}
        onBack={() => setStep({ name: 'pin' })}
        onChoose={(usesBiometrics) => setStep({ name: 'pairing', pin: step.pin, usesBiometrics })}
      />
    );
  }
  if (step.name === 'opening') {
    return (
      <WaitingStep
        icon={LockOpen}
        title="Opening the vault"
        message="The first time takes a little longer."
        progress={fraction ? { label: 'Adding synced records', fraction } : undefined}
      />
    );
  }
  if (step.name === 'pairing') {
    const { pin, usesBiometrics } = step;
    return (
      <PairingFlow
        device={{ services, session: null, deviceName }}
        initialMode="scan"
        onBack={showNameStep}
        finishPairing={async (link, onProgress) => {
          async function joinAndUnlock(): Promise<Vault> {
            const vault = await joinVault(link, pin, onProgress);
            setStep({ name: 'opening' });
            // A cancelled system prompt leaves biometrics off, and the device is paired regardless.
            if (usesBiometrics) await dispatch(enableBiometricUnlock(vault)).catch(() => undefined);
            return vault;
          }
          await runWithProgress((onProfileProgress) =>
            dispatch(unlockApp(joinAndUnlock, onProfileProgress)),
          );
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
      <BenefitList benefits={PAIRING_FACTS} />
    </FlowScreen>
  );
}
