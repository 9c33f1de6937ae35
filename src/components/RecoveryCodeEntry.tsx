import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';

import { parseKitQrCode } from '../core/backup/kitQrCode';
import {
  isValidRecoveryGroup,
  RECOVERY_GROUP_COUNT,
  splitRecoveryCode,
} from '../core/crypto/recoveryCode';
import { hasErrorCode } from '../core/errors';
import { Banner } from './Banner';
import { Button } from './Button';
import { describeError, type MessagesByCode } from './describeError';
import { RecoveryCodeInput } from './fields/RecoveryCodeInput';
import { QrScanStep } from './QrScanStep';
import { FlowScreen } from './screens/FlowScreen';
import type { CameraServices } from './useCameraPermission';

interface RecoveryCodeEntryProps {
  services: CameraServices;
  title?: string;
  message?: string;
  submitLabel: string;
  onBack: () => void;
  /** Receives a code whose checks pass. A rejection is shown, and the typed code stays. */
  onSubmit: (code: string) => Promise<void>;
  messagesByCode?: MessagesByCode;
  /** Above the code, such as the backup that it must open. */
  children?: ReactNode;
}

function describeWrongKit(expectedKitId: string, scannedKitId?: string): string {
  const cause =
    scannedKitId && scannedKitId !== expectedKitId
      ? `That is kit ${scannedKitId}.`
      : 'That code belongs to a different kit.';
  return `${cause} You need the Emergency Kit marked ${expectedKitId}.`;
}

/** A screen that takes the recovery code, typed or scanned from the kit's QR code. */
export function RecoveryCodeEntry({
  services,
  title = 'Enter the recovery code',
  message = 'It is printed on the Emergency Kit.',
  submitLabel,
  onBack,
  onSubmit,
  messagesByCode,
  children,
}: RecoveryCodeEntryProps): ReactNode {
  const [groups, setGroups] = useState<string[]>([]);
  const [isScanning, setIsScanning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isComplete = groups.length === RECOVERY_GROUP_COUNT && groups.every(isValidRecoveryGroup);

  async function submitCode(code: string, scannedKitId?: string): Promise<void> {
    setErrorMessage(undefined);
    setIsSubmitting(true);
    try {
      await onSubmit(code);
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'wrongRecoveryCode')
          ? describeWrongKit(String(error.details.kitId), scannedKitId)
          : describeError(error, messagesByCode),
      );
    }
    setIsSubmitting(false);
  }

  function submitTypedCode(): Promise<void> {
    return submitCode(groups.join(''));
  }

  function submitScannedText(text: string): void {
    const { kitId, code } = parseKitQrCode(text);
    setGroups(splitRecoveryCode(code));
    setIsScanning(false);
    void submitCode(code, kitId);
  }

  if (isScanning) {
    const closeScanner = (): void => setIsScanning(false);
    return (
      <FlowScreen
        // A separate instance, which does not inherit the scroll offset of the typed code.
        key="scanner"
        title="Scan the kit"
        onBack={closeScanner}
        footer={
          <Button label="Type it instead" icon={Keyboard} variant="tonal" onPress={closeScanner} />
        }
      >
        <QrScanStep
          services={services}
          hint="Point the camera at the QR code on the Emergency Kit."
          alternativeHint="You can type the code instead."
          onScan={submitScannedText}
          describeRefusal={() => 'That QR code isn’t from an Emergency Kit.'}
        />
      </FlowScreen>
    );
  }

  return (
    <FlowScreen
      title={title}
      message={message}
      onBack={onBack}
      onSubmit={isComplete && !isSubmitting ? submitTypedCode : undefined}
      footer={
        <>
          {/* On a small screen, a message under the eighth group would be out of view. */}
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            label="Scan the kit instead"
            icon={QrCodeIcon}
            variant="tonal"
            isDisabled={isSubmitting}
            onPress={() => setIsScanning(true)}
          />
          <Button
            label={submitLabel}
            isDisabled={!isComplete}
            isLoading={isSubmitting}
            onPress={submitTypedCode}
          />
        </>
      }
    >
      {children}
      <RecoveryCodeInput
        groups={groups}
        onChange={(nextGroups) => {
          setGroups(nextGroups);
          setErrorMessage(undefined);
        }}
      />
    </FlowScreen>
  );
}
