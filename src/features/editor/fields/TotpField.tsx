import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { describeInputError } from '../../../components/describeInputError';
import { IconButton } from '../../../components/IconButton';
import { QrScanner } from '../../../components/QrScanner';
import { Sheet } from '../../../components/sheets/Sheet';
import { useToast } from '../../../components/toast/useToast';
import { parseTotpConfig } from '../../../core/totp/parseTotpConfig';
import { useServices } from '../../../state/hooks';
import { useCameraPermission } from '../../../state/useCameraPermission';
import { InputField, type InputFieldProps } from './InputField';

function TotpScanner({ onScan }: { onScan: (uri: string) => void }): ReactNode {
  const { permission, openSettings } = useCameraPermission();
  const [error, setError] = useState<string>();

  function handleScan(text: string): void {
    // Any word of a QR code could pass as a base32 key, so only a URI is accepted.
    if (!/^otpauth/i.test(text.trim())) return setError('This QR code isn’t for two-factor setup.');
    try {
      parseTotpConfig(text);
      onScan(text);
    } catch (scanError) {
      setError(describeInputError(scanError));
    }
  }

  return (
    <>
      <QrScanner
        permission={permission}
        onOpenSettings={openSettings}
        onScan={handleScan}
        hint="Point the camera at the QR code on the site’s two-factor setup page."
        alternativeHint="You can type or paste the setup key instead."
      />
      {error ? <Banner tone="danger" message={error} /> : null}
    </>
  );
}

export function TotpField({ form, input }: InputFieldProps): ReactNode {
  const { clipboard } = useServices();
  const { showToast } = useToast();
  const [isScanning, setIsScanning] = useState(false);

  function setKey(text: string): void {
    setIsScanning(false);
    form.setText(input, text);
    form.finishTyping();
  }

  async function pasteKey(): Promise<void> {
    const text = await clipboard.getText().catch(() => '');
    if (text.trim()) setKey(text);
    else showToast({ message: 'Nothing to paste. Copy the setup key first.' });
  }

  return (
    <>
      <InputField
        form={form}
        input={input}
        placeholder="Setup key"
        trailing={
          form.values.totpSecret === null && (
            <>
              <IconButton
                variant="plain"
                icon={ClipboardPaste}
                label="Paste key"
                onPress={pasteKey}
              />
              <IconButton
                variant="plain"
                icon={QrCode}
                label="Scan QR code"
                onPress={() => setIsScanning(true)}
              />
            </>
          )
        }
      />
      <Sheet isOpen={isScanning} onClose={() => setIsScanning(false)} title="Scan QR code">
        <TotpScanner onScan={setKey} />
        <Button label="Cancel" variant="text" onPress={() => setIsScanning(false)} />
      </Sheet>
    </>
  );
}
