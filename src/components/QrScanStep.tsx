import { useRef, useState, type ReactNode } from 'react';

import { Banner } from './Banner';
import { QrScanner } from './QrScanner';
import { useCameraPermission, type CameraServices } from './useCameraPermission';

interface QrScanStepProps {
  services: CameraServices;
  /** What to point the camera at. */
  hint: string;
  /** The way to continue without a camera, such as "Type the code instead." */
  alternativeHint: string;
  /** Throws or rejects to refuse `text`, and scanning continues. Otherwise it is not called again. */
  onScan: (text: string) => void | Promise<void>;
  /** Words what `onScan` threw. */
  describeRefusal: (error: unknown) => string;
}

/** Asks for the camera, and scans until `onScan` accepts a QR code. */
export function QrScanStep({
  services,
  hint,
  alternativeHint,
  onScan,
  describeRefusal,
}: QrScanStepProps): ReactNode {
  const camera = useCameraPermission(services);
  const [refusalMessage, setRefusalMessage] = useState<string>();
  // The camera reports a code on every frame, faster than state changes.
  const isPausedRef = useRef(false);
  const refusedTextRef = useRef<string | null>(null);

  async function submitText(text: string): Promise<void> {
    if (isPausedRef.current || text === refusedTextRef.current) return;
    isPausedRef.current = true;
    try {
      await onScan(text);
    } catch (error) {
      isPausedRef.current = false;
      refusedTextRef.current = text;
      setRefusalMessage(describeRefusal(error));
    }
  }

  return (
    <>
      {refusalMessage && <Banner tone="danger" message={refusalMessage} />}
      <QrScanner
        permission={camera.permission}
        onOpenSettings={camera.openSettings}
        onScan={(text) => void submitText(text)}
        hint={hint}
        alternativeHint={alternativeHint}
      />
    </>
  );
}
