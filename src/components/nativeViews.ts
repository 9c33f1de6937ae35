import type { ComponentType } from 'react';

import type {
  CameraViewProps,
  DatePickerProps,
  FileViewProps,
} from '../core/services/nativeViewProps';

/** The views with native code, which the entry point passes in. */
export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<FileViewProps>;
  ImageView: ComponentType<FileViewProps>;
}
