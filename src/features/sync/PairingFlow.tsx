import { useState, type ReactNode } from 'react';

import type { PairingDevice, PairingLink } from '../../core/sync/pairingLink';
import { getFailureCode } from '../../core/sync/syncStatus';
import { PairingFailure } from './PairingFailure';
import { ScanCodeStep } from './ScanCodeStep';
import { ShowCodeStep } from './ShowCodeStep';
import { VerifyStep, type VerifyStepProps } from './VerifyStep';

export type PairingMode = 'show' | 'scan';

type Step =
  | { name: 'code' }
  | { name: 'verify'; link: PairingLink }
  | { name: 'failed'; failureCode: string };

interface PairingFlowProps extends Pick<VerifyStepProps, 'finishPairing'> {
  /** Read once, when the flow starts. */
  device: PairingDevice;
  initialMode: PairingMode;
  onBack: () => void;
}

/** The steps that both sides share, from the code to the end of the first sync. */
export function PairingFlow({
  initialMode,
  finishPairing,
  onBack,
  ...props
}: PairingFlowProps): ReactNode {
  const [device] = useState(props.device);
  const [mode, setMode] = useState(initialMode);
  const [step, setStep] = useState<Step>({ name: 'code' });

  function showFailure(error: unknown): void {
    setStep({ name: 'failed', failureCode: getFailureCode(error) });
  }

  if (step.name === 'verify') {
    return (
      <VerifyStep
        link={step.link}
        finishPairing={finishPairing}
        onError={showFailure}
        onMismatch={() => setStep({ name: 'failed', failureCode: 'digitsDiffer' })}
        onCancel={onBack}
      />
    );
  }
  if (step.name === 'failed') {
    const needsNewCode = mode === 'show' && step.failureCode === 'codeExpired';
    return (
      <PairingFailure
        code={step.failureCode}
        retryLabel={needsNewCode ? 'Show a new code' : 'Try again'}
        onRetry={() => setStep({ name: 'code' })}
        onBack={onBack}
      />
    );
  }
  const CodeStep = mode === 'show' ? ShowCodeStep : ScanCodeStep;
  return (
    <CodeStep
      device={device}
      onLink={(link) => setStep({ name: 'verify', link })}
      onError={showFailure}
      onSwitch={() => setMode(mode === 'show' ? 'scan' : 'show')}
      onBack={onBack}
    />
  );
}
