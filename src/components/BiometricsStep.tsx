import type { ReactNode } from 'react';

import type { BiometricType } from '../core/services/biometrics';
import { Banner } from './Banner';
import { getBiometricLabel } from './biometricLabels';
import { Button } from './Button';
import { StatusIcon } from './IconTile';
import { FlowScreen } from './screens/FlowScreen';
import type { StepIndicatorProps } from './StepIndicator';

interface BiometricsStepProps {
  type: BiometricType;
  step?: StepIndicatorProps;
  onBack: () => void;
  onChoose: (usesBiometrics: boolean) => void;
}

export function BiometricsStep({ type, step, onBack, onChoose }: BiometricsStepProps): ReactNode {
  const { name, icon } = getBiometricLabel(type);
  return (
    <FlowScreen
      isCentered
      step={step}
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
