import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

import type { TemporaryFile } from '../../../src/core/services/fileSystem';
import type { CameraViewProps } from '../../../src/core/services/nativeViewProps';
import type { BrowserFileSystem } from '../BrowserFileSystem';
import { promptForFile } from '../filePicker';
import type { ObservableValue } from '../ObservableValue';
import { decodeQrCode } from '../qrCodes';

interface CameraOptions {
  fileSystem: BrowserFileSystem;
  /** The URL of the image in front of the camera. */
  cameraImage: ObservableValue<string | null>;
  hasCamera: () => boolean;
}

/** Shows `cameraImage`. Without one, a tap on the view or the shutter asks for an image file. */
export function createCameraView({
  fileSystem,
  cameraImage,
  hasCamera,
}: CameraOptions): ComponentType<CameraViewProps> {
  async function chooseImage(): Promise<void> {
    const file = await promptForFile('image/*');
    if (file) cameraImage.setValue(URL.createObjectURL(file));
  }

  async function capturePhoto(): Promise<TemporaryFile> {
    if (cameraImage.getValue() === null) await chooseImage();
    const imageUrl = cameraImage.getValue();
    if (imageUrl === null) throw new Error('cameraImage is null: no image was chosen');
    const blob = await (await fetch(imageUrl)).blob();
    return fileSystem.createTemporaryFile(`photo.${blob.type.replace('image/', '')}`, blob);
  }

  return function CameraView(props): ReactElement {
    const imageUrl = useSyncExternalStore(cameraImage.addListener, cameraImage.getValue);
    const isScanning = props.onQrCodeScanned !== undefined;
    const reportStart = useEffectEvent(() =>
      hasCamera() ? props.onReady({ capturePhoto }) : props.onUnavailable(),
    );
    const reportQrCode = useEffectEvent((text: string) => props.onQrCodeScanned?.(text));

    useEffect(() => {
      reportStart();
      return () => cameraImage.setValue(null);
    }, []);

    useEffect(() => {
      if (imageUrl === null || !isScanning) return;
      void decodeQrCode(imageUrl).then((text) => text !== null && reportQrCode(text));
    }, [imageUrl, isScanning]);

    return (
      <div
        className="native-view camera-view"
        data-torch={props.isTorchOn}
        onClick={() => void chooseImage()}
      >
        {imageUrl !== null && <img src={imageUrl} alt="" />}
      </div>
    );
  };
}
