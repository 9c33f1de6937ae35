import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { describeInputError } from '../../../components/describeInputError';
import { IconButton } from '../../../components/IconButton';
import { QrScanStep } from '../../../components/QrScanStep';
import { Sheet } from '../../../components/sheets/Sheet';
import { useToast } from '../../../components/toast/useToast';
import { ValidationError } from '../../../core/errors';
import { parseTotpConfig } from '../../../core/totp/parseTotpConfig';
import { useServices } from '../../../state/hooks';
import { InputField, type InputFieldProps } from './InputField';

export function TotpField({ form, input }: InputFieldProps): ReactNode {
  const services = useServices();
  const { showToast } = useToast();
  const [isScanning, setIsScanning] = useState(false);

  function setKey(text: string): void {
    setIsScanning(false);
    form.setText(input, text);
    form.finishTyping();
  }

  function acceptQrCode(text: string): void {
    // Any alphabetic text could pass as a base32 key, so only a URI is accepted.
    if (!/^otpauth/i.test(text.trim())) {
      throw new ValidationError('totpQrCodeInvalid', 'text must be an otpauth URI');
    }
    parseTotpConfig(text);
    setKey(text);
  }

  async function pasteKey(): Promise<void> {
    const text = await services.clipboard.getText().catch(() => '');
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
        <QrScanStep
          services={services}
          hint="Point the camera at the QR code on the site’s two-factor setup page."
          alternativeHint="You can type or paste the setup key instead."
          onScan={acceptQrCode}
          describeRefusal={describeInputError}
        />
        <Button label="Cancel" variant="text" onPress={() => setIsScanning(false)} />
      </Sheet>
    </>
  );
}
