import { useState, type ReactNode } from 'react';

import type { RecoveryPins } from '../core/vault/recoverVault';
import type { MessagesByCode } from './describeError';
import { NewPinFlow } from './NewPinFlow';

interface RecoveryPinsFlowProps {
  hasOwnerPin: boolean;
  onBack: () => void;
  onChoose: (pins: RecoveryPins) => void | Promise<void>;
  messagesByCode?: MessagesByCode;
}

/** Asks for the PINs that a recovery replaces: the vault's, and the owner's if it had one. */
export function RecoveryPinsFlow({
  hasOwnerPin,
  onBack,
  onChoose,
  messagesByCode,
}: RecoveryPinsFlowProps): ReactNode {
  const [pin, setPin] = useState<string | null>(null);
  if (pin === null) {
    return (
      <NewPinFlow
        title="Choose a new PIN"
        onBack={onBack}
        onChoose={hasOwnerPin ? setPin : (newPin) => onChoose({ pin: newPin, ownerPin: null })}
        messagesByCode={messagesByCode}
      />
    );
  }
  return (
    <NewPinFlow
      key="owner"
      title="Choose the owner’s PIN"
      message="It replaces the owner’s profile PIN, and must differ from the vault’s PIN."
      onBack={() => setPin(null)}
      validatePin={(ownerPin) =>
        ownerPin === pin ? 'That is the vault’s PIN, which others may know. Choose another.' : null
      }
      onChoose={(ownerPin) => onChoose({ pin, ownerPin })}
      messagesByCode={messagesByCode}
    />
  );
}
