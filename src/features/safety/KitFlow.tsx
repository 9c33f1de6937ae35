import { useState, type ReactNode } from 'react';

import { useVault } from '../../state/hooks';
import { KitCodeStep, type KitCodeStepProps } from './KitCodeStep';
import { KitConfirmStep } from './KitConfirmStep';

interface KitFlowProps extends Omit<KitCodeStepProps, 'onSaved'> {
  /** In read-only mode nothing can be confirmed, so it is called with the kit still pending. */
  onFinish: () => void;
}

/** The only place that shows a recovery code: print it, then type two groups back. */
export function KitFlow({ onFinish, ...codeStepProps }: KitFlowProps): ReactNode {
  const { isReadOnly } = useVault();
  const [isSaved, setIsSaved] = useState(false);
  if (!isSaved) {
    return (
      <KitCodeStep {...codeStepProps} onSaved={isReadOnly ? onFinish : () => setIsSaved(true)} />
    );
  }
  return (
    <KitConfirmStep
      kit={codeStepProps.kit}
      step={codeStepProps.step}
      onBack={() => setIsSaved(false)}
      onConfirmed={onFinish}
    />
  );
}
