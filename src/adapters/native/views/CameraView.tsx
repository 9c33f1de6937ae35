import {
  CameraView as ExpoCameraView,
  type BarcodeScanningResult,
  type CameraType,
} from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TemporaryFile } from '../../../core/services/fileSystem';
import type { CameraViewProps } from '../../../core/services/nativeViewProps';
import { createTemporaryFile } from '../temporaryFiles';

const JPEG_QUALITY = 0.85;

export function CameraView({
  isTorchOn,
  onReady,
  onUnavailable,
  onQrCodeScanned,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);
  const lastQrTextRef = useRef<string>(null);
  const [facing, setFacing] = useState<CameraType>('back');

  async function capturePhoto(): Promise<TemporaryFile> {
    if (!cameraRef.current) throw new Error('capturePhoto was called after CameraView unmounted');
    const { uri } = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
    return createTemporaryFile(uri, 'Photo.jpg', 'image/jpeg');
  }

  /** Most laptops have only a front camera. */
  function handleMountError(): void {
    if (facing === 'back') setFacing('front');
    else onUnavailable();
  }

  async function reportReadiness(): Promise<void> {
    // iOS raises no mount error on a device that has no camera on this side.
    const lenses =
      Platform.OS === 'ios' ? await cameraRef.current?.getAvailableLensesAsync() : undefined;
    if (lenses?.length === 0) handleMountError();
    else onReady({ capturePhoto });
  }

  function reportQrCode({ data }: BarcodeScanningResult): void {
    if (data === lastQrTextRef.current) return;
    lastQrTextRef.current = data;
    onQrCodeScanned?.(data);
  }

  return (
    <ExpoCameraView
      // iOS reports readiness once per native view.
      key={facing}
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCodeScanned && reportQrCode}
      onCameraReady={() => void reportReadiness()}
      onMountError={handleMountError}
    />
  );
}
