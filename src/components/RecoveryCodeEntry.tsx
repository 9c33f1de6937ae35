import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useRef, useState, type ReactNode } from 'react';

import { parseKitQrCode } from '../core/backup/kitQrCode';
import {
  isValidRecoveryGroup,
  RECOVERY_GROUP_COUNT,
  splitRecoveryCode,
} from '../core/crypto/recoveryCode';
import { hasErrorCode } from '../core/errors';
import type { Services } from '../core/services';
import { Banner } from './Banner';
import { Button } from './Button';
import { describeError, type MessagesByCode } from './describeError';
import { RecoveryCodeInput } from './fields/RecoveryCodeInput';
import { QrScanner } from './QrScanner';
import { FlowScreen } from './screens/FlowScreen';

interface RecoveryCodeEntryProps {
  services: Pick<Services, 'cameraPermission' | 'device'>;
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
  const [cameraPermission, setCameraPermission] = useState<'granted' | 'denied' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // The camera reports the same code on every frame.
  const hasScannedRef = useRef(false);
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

  async function openScanner(): Promise<void> {
    const isGranted = await services.cameraPermission.requestPermission().catch(() => false);
    hasScannedRef.current = false;
    setErrorMessage(undefined);
    setCameraPermission(isGranted ? 'granted' : 'denied');
  }

  function closeScanner(): void {
    setErrorMessage(undefined);
    setCameraPermission(null);
  }

  function submitScannedText(text: string): void {
    if (hasScannedRef.current) return;
    try {
      const { kitId, code } = parseKitQrCode(text);
      hasScannedRef.current = true;
      setGroups(splitRecoveryCode(code));
      closeScanner();
      void submitCode(code, kitId);
    } catch {
      setErrorMessage('That QR code isn’t from an Emergency Kit.');
    }
  }

  if (cameraPermission) {
    return (
      <FlowScreen
        title="Scan the kit"
        onBack={closeScanner}
        footer={
          <Button label="Type it instead" icon={Keyboard} variant="tonal" onPress={closeScanner} />
        }
      >
        <QrScanner
          permission={cameraPermission}
          onOpenSettings={() => {
            closeScanner();
            return services.device.openSystemSettings();
          }}
          onScan={submitScannedText}
          hint="Point the camera at the QR code on the Emergency Kit."
          alternativeHint="You can type the code instead."
        />
        {errorMessage && <Banner tone="danger" message={errorMessage} />}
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
            onPress={openScanner}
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
