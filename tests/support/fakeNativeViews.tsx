import { useEffect, useEffectEvent } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { writeTemporaryFile, type FileContents } from '../../dev/fakes/fileContents';
import { ListenerSet } from '../../dev/fakes/ListenerSet';
import { createCardImageFile } from '../../dev/sample/sampleFiles';
import type { NativeViews } from '../../src/components/nativeViews';
import type { FileSystem } from '../../src/core/services/fileSystem';
import type {
  CameraViewProps,
  DatePickerProps,
  FileViewProps,
} from '../../src/core/services/nativeViewProps';

export class FakeCamera {
  /** Read when the camera view mounts. */
  isAvailable = true;
  /** What the next capture returns; a drawing of a card by default. */
  photo: FileContents | null = null;
  readonly qrCodeListeners = new ListenerSet<string>();

  /** Call inside `act`. */
  showQrCode(text: string): void {
    if (this.qrCodeListeners.size === 0) throw new Error('No camera view is mounted');
    this.qrCodeListeners.emitEvent(text);
  }
}

/** Select a date with `fireEvent.changeText(screen.getByTestId('date-picker'), 'YYYY-MM-DD')`. */
function DatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  return (
    <>
      <TextInput testID="date-picker" value={date} onChangeText={onSelect} />
      <Pressable testID="date-picker-dismiss" onPress={onDismiss} />
    </>
  );
}

/** The host element keeps `path`, and `fireEvent(element, 'error')` reports a damaged file. */
function createFileView(testID: string) {
  return function FileView(props: FileViewProps) {
    return <View accessible testID={testID} {...props} />;
  };
}

export function createFakeNativeViews(
  fileSystem: FileSystem,
  camera = new FakeCamera(),
): NativeViews {
  function capturePhoto() {
    return writeTemporaryFile(fileSystem, camera.photo ?? createCardImageFile('photo', '27388b'));
  }

  function CameraView({ isTorchOn, onReady, onUnavailable, onQrCodeScanned }: CameraViewProps) {
    const reportStatus = useEffectEvent(() =>
      camera.isAvailable ? onReady({ capturePhoto }) : onUnavailable(),
    );
    const reportQrCode = useEffectEvent((text: string) => onQrCodeScanned?.(text));
    useEffect(() => {
      reportStatus();
      return camera.qrCodeListeners.addListener((text) => reportQrCode(text));
    }, []);
    return <View testID="camera-view" {...{ isTorchOn }} />;
  }

  return {
    CameraView,
    DatePicker,
    PdfView: createFileView('pdf-view'),
    ImageView: createFileView('image-view'),
  };
}
