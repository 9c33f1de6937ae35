import type { TemporaryFile } from './fileSystem';

// The camera, PDF and image views fill their parent.

export interface CameraController {
  capturePhoto(): Promise<TemporaryFile>;
}

export interface CameraViewProps {
  isTorchOn: boolean;
  onReady: (controller: CameraController) => void;
  /** The device has no camera, or it failed to start. */
  onUnavailable: () => void;
  /** Enables QR scanning. Consecutive reads of the same code are reported once. */
  onQrCodeScanned?: (text: string) => void;
}

/** An inline calendar on iOS; on Android a dialog that opens when the component mounts. */
export interface DatePickerProps {
  /** YYYY-MM-DD. */
  date: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface FileViewProps {
  /** A `FileSystem` path. The view keeps no copy of the file. */
  path: string;
  accessibilityLabel: string;
  onError: () => void;
}
