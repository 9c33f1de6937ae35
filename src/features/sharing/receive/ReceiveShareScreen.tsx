import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { BenefitList } from '../../../components/BenefitList';
import { Button } from '../../../components/Button';
import { QrScanStep } from '../../../components/QrScanStep';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { openFileSource } from '../../../core/backup/byteSources';
import { createMemorySource } from '../../../core/crypto/chunkedEncryption';
import { inspectPackage, type SharePackage } from '../../../core/sharing/importShare';
import { MAX_PACKAGE_BYTES } from '../../../core/sharing/limits';
import { parseShareQrText } from '../../../core/sharing/qrText';
import { removeQuietly } from '../../../core/storage/files';
import { useServices, useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { describeShareError } from '../describeShares';
import { PasscodeStep } from './PasscodeStep';

const RECEIVING_FACTS = [
  {
    icon: KeyRound,
    accent: 'rose',
    title: 'You’ll need their passcode',
    subtitle: 'They give it to you separately.',
  },
  {
    icon: Eye,
    accent: 'indigo',
    title: 'The copy is read-only',
    subtitle: 'It stays out of your totals and backups.',
  },
  {
    icon: Clock,
    accent: 'teal',
    title: 'It ends by itself',
    subtitle: 'Kinfolio deletes it when access ends.',
  },
] as const;

export function ReceiveShareScreen(): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const services = useServices();
  const { filePicker, fileSystem } = services;
  const [isScanning, setIsScanning] = useState(false);
  const [sharePackage, setSharePackage] = useState<SharePackage | null>(null);
  const [pickedPath, setPickedPath] = useState<string | null>(null);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (pickedPath === null) return;
    return () => void removeQuietly(fileSystem, pickedPath);
  }, [fileSystem, pickedPath]);

  async function openQrText(text: string): Promise<void> {
    setSharePackage(await inspectPackage(session, createMemorySource(parseShareQrText(text))));
  }

  async function openFile(): Promise<void> {
    setError(undefined);
    const file = await filePicker.pickDocument({ maxBytes: MAX_PACKAGE_BYTES });
    if (!file) return;
    setIsScanning(false);
    setPickedPath(file.path);
    setSharePackage(await inspectPackage(session, await openFileSource(fileSystem, file.path)));
  }

  function showSourceStep(options: { isScanning: boolean; error?: unknown }): void {
    setSharePackage(null);
    setIsScanning(options.isScanning);
    setError(options.error);
  }

  if (sharePackage) {
    return (
      <PasscodeStep
        sharePackage={sharePackage}
        onBack={() => showSourceStep({ isScanning: false })}
        onRefused={(refusal) => showSourceStep({ isScanning: false, error: refusal })}
        onImported={(shareId) => navigation.replace('ReceivedShare', { shareId })}
      />
    );
  }
  return (
    <FlowScreen
      // Each step starts scrolled to its top.
      key={isScanning ? 'scan' : 'source'}
      onBack={isScanning ? () => showSourceStep({ isScanning: false }) : navigation.goBack}
      title={isScanning ? 'Scan the share' : 'Receive a share'}
      message={
        isScanning
          ? undefined
          : 'Scan the QR code on the sender’s device, or choose the file they sent.'
      }
      footer={
        <>
          {!isScanning && (
            <Button
              label="Scan a QR code"
              icon={ScanLine}
              onPress={() => showSourceStep({ isScanning: true })}
            />
          )}
          <Button
            label="Choose a file"
            icon={FileLock}
            variant="tonal"
            onPress={() => openFile().catch(setError)}
          />
        </>
      }
    >
      {error !== undefined && <Banner tone="danger" message={describeShareError(error)} />}
      {isScanning ? (
        <QrScanStep
          services={services}
          hint="Point the camera at the sender’s QR code."
          alternativeHint="The sender can also send the share as a file."
          onScan={openQrText}
          describeRefusal={describeShareError}
        />
      ) : (
        <BenefitList benefits={RECEIVING_FACTS} />
      )}
    </FlowScreen>
  );
}
