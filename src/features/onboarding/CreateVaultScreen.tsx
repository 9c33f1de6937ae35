import { useState, type ReactNode } from 'react';

import { BiometricsStep } from '../../components/BiometricsStep';
import { NewPinFlow } from '../../components/NewPinFlow';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { isCurrencyCode } from '../../core/money/currencies';
import { createVault } from '../../core/vault/createVault';
import { enableBiometricUnlock } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { unlockApp } from '../../state/unlockThunks';
import { useBiometricType } from '../../state/useBiometricType';
import { ACCENT_COLORS } from '../../theme/colors';
import { OwnerStep, type OwnerDetails } from './OwnerStep';

function createOwnerDetails(deviceCurrency: string): OwnerDetails {
  return {
    ownerName: '',
    ownerColor: ACCENT_COLORS.indigo,
    preferredCurrency: isCurrencyCode(deviceCurrency) ? deviceCurrency : 'USD',
  };
}

/** Steps 1 to 3. The vault exists after them, so the Emergency Kit step runs inside a session. */
export function CreateVaultScreen(): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const biometricType = useBiometricType();
  const [pin, setPin] = useState<string | null>(null);
  const [usesBiometrics, setUsesBiometrics] = useState<boolean | null>(null);
  const [owner, setOwner] = useState(() =>
    createOwnerDetails(services.device.getInfo().currency ?? ''),
  );

  if (pin === null) {
    return (
      <NewPinFlow
        step={getOnboardingStep('pin')}
        onBack={() => navigation.goBack()}
        onChoose={setPin}
      />
    );
  }
  if (biometricType && usesBiometrics === null) {
    return (
      <BiometricsStep
        type={biometricType}
        step={getOnboardingStep('biometrics')}
        onBack={() => setPin(null)}
        onChoose={setUsesBiometrics}
      />
    );
  }

  const finishSetup = async (): Promise<void> => {
    await dispatch(
      unlockApp(async () => {
        const { vault } = await createVault(services, { pin, ...owner });
        // A cancelled system prompt leaves biometrics off, and the vault is complete without them.
        if (usesBiometrics) await dispatch(enableBiometricUnlock(vault)).catch(() => undefined);
        return vault;
      }),
    );
  };

  return (
    <OwnerStep
      owner={owner}
      onChange={setOwner}
      onBack={() => (biometricType ? setUsesBiometrics(null) : setPin(null))}
      onSubmit={finishSetup}
    />
  );
}
