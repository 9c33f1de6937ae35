import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { getBiometricLabel } from '../../components/biometricLabels';
import { Button } from '../../components/Button';
import { StatusIcon } from '../../components/IconTile';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { FlowScreen } from '../../components/screens/FlowScreen';
import type { BiometricType } from '../../core/services/biometrics';

interface BiometricsStepProps {
  type: BiometricType;
  onBack: () => void;
  onChoose: (usesBiometrics: boolean) => void;
}

export function BiometricsStep({ type, onBack, onChoose }: BiometricsStepProps): ReactNode {
  const { name, icon } = getBiometricLabel(type);
  return (
    <FlowScreen
      isCentered
      step={getOnboardingStep('biometrics')}
      onBack={onBack}
      picture={<StatusIcon icon={icon} tone="brand" size={112} />}
      title={type === 'face' ? 'Unlock with a glance' : 'Unlock with a touch'}
      message={`Open the vault and reveal secrets with ${name}. Your PIN always works too.`}
      footer={
        <>
          <Banner
            tone="neutral"
            message="Anyone whose face or finger unlocks this device will be able to open the vault."
          />
          <Button label={`Use ${name}`} onPress={() => onChoose(true)} />
          <Button label="Not now" variant="text" onPress={() => onChoose(false)} />
        </>
      }
    />
  );
}
