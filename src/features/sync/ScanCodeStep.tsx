import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { QrScanStep } from '../../components/QrScanStep';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { ValidationError } from '../../core/errors';
import { parsePairingCode } from '../../core/sync/pairingCode';
import { cancelPairing, connectWithPairingCode } from '../../core/sync/pairingLink';
import type { CodeStepProps } from './codeStep';
import { INPUT_MESSAGES } from './syncText';
import { TextInputSheet } from './TextInputSheet';
import { WaitingStep } from './WaitingStep';

export function ScanCodeStep({
  device,
  onLink,
  onError,
  onSwitch,
  onBack,
}: CodeStepProps): ReactNode {
  const [isConnecting, setIsConnecting] = useState(false);
  const [isPasting, setIsPasting] = useState(false);
  // The camera keeps scanning behind the paste sheet, so both can submit a code.
  const attempt = useRef({ hasStarted: false, isMounted: true });

  useEffect(() => {
    const { current } = attempt;
    current.isMounted = true;
    return () => {
      current.isMounted = false;
    };
  }, []);

  /** Throws only for text that is no usable code, so that the user can try another. */
  function submitCode(codeText: string): void {
    const { current } = attempt;
    if (current.hasStarted) return;
    try {
      parsePairingCode(device.services.crypto, codeText);
    } catch (error) {
      if (error instanceof ValidationError) throw error;
      return onError(error);
    }
    current.hasStarted = true;
    setIsConnecting(true);
    connectWithPairingCode(device, codeText).then(
      (link) => (current.isMounted ? onLink(link) : cancelPairing(link)),
      (error: unknown) => current.isMounted && onError(error),
    );
  }

  if (isConnecting) {
    return (
      <WaitingStep
        icon={Wifi}
        title="Connecting"
        message="Keep Kinfolio open on both devices."
        onBack={onBack}
      />
    );
  }
  return (
    <FlowScreen
      title="Scan the pairing code"
      onBack={onBack}
      footer={
        <>
          <Button
            label="Show a code instead"
            icon={QrCodeIcon}
            variant="tonal"
            onPress={onSwitch}
          />
          <Button
            label="Paste a code"
            icon={ClipboardPaste}
            variant="text"
            onPress={() => setIsPasting(true)}
          />
        </>
      }
    >
      <QrScanStep
        services={device.services}
        onScan={submitCode}
        describeRefusal={(error) => describeError(error, INPUT_MESSAGES)}
        hint={
          device.session
            ? 'Point the camera at the code on the other device.'
            : 'On the device that has the vault, open Safety, then Sync, then Pair new.'
        }
        alternativeHint="You can also show a code here, or paste one."
      />
      <TextInputSheet
        isMono
        isOpen={isPasting}
        title="Paste a code"
        message="On the other device, tap “Copy as text” under its code and send it here."
        label="Pairing code"
        confirmLabel="Connect"
        onSubmit={submitCode}
        onClose={() => setIsPasting(false)}
      />
    </FlowScreen>
  );
}
