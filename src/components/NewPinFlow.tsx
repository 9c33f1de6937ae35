import { useState, type ReactNode } from 'react';

import { useLayout } from '../theme/useLayout';
import { Banner } from './Banner';
import { describeError, type MessagesByCode } from './describeError';
import { PinPad } from './PinPad';
import { FlowScreen } from './screens/FlowScreen';
import type { StepIndicatorProps } from './StepIndicator';

interface NewPinFlowProps {
  title?: string;
  message?: string;
  step?: StepIndicatorProps;
  onBack?: () => void;
  /** Returns the user's wording for why `pin` is refused, or null to accept it. */
  validatePin?: (pin: string) => string | null;
  /** Receives the PIN once it was entered twice. A rejection is shown, and the flow starts again. */
  onChoose: (pin: string) => void | Promise<void>;
  messagesByCode?: MessagesByCode;
}

/** Asks for a new PIN twice. The default wording is for the vault PIN. */
export function NewPinFlow({
  title = 'Choose a 6-digit PIN',
  message = 'It unlocks the vault on this device.\nFive wrong tries erase the vault.',
  step,
  onBack,
  validatePin,
  onChoose,
  messagesByCode,
}: NewPinFlowProps): ReactNode {
  const { isLargeText } = useLayout();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function restartFlow(reason: string): false {
    setFirstPin(null);
    setErrorMessage(reason);
    return false;
  }

  // Two lines, like the first step's message, keep the keys in place. Enlarged text wraps by itself.
  const repeatMessage = `Type the same 6 digits,${isLargeText ? ' ' : '\n'}to be sure of them.`;

  async function submitPin(pin: string): Promise<boolean> {
    if (firstPin === null) {
      const refusalMessage = validatePin?.(pin);
      if (refusalMessage) return restartFlow(refusalMessage);
      setFirstPin(pin);
      setErrorMessage(null);
      return true;
    }
    if (pin !== firstPin) return restartFlow('Those PINs didn’t match. Start again.');
    try {
      await onChoose(pin);
      return true;
    } catch (error) {
      return restartFlow(describeError(error, messagesByCode));
    }
  }

  return (
    <FlowScreen
      isCentered
      step={step}
      title={firstPin === null ? title : 'Enter it once more'}
      message={firstPin === null ? message : repeatMessage}
      onBack={firstPin === null ? onBack : () => setFirstPin(null)}
    >
      <PinPad onComplete={submitPin}>
        {errorMessage && <Banner tone="danger" message={errorMessage} />}
      </PinPad>
    </FlowScreen>
  );
}
