import type { ReactNode } from 'react';

import { CameraScreen } from '../../../components/CameraScreen';
import type { TemporaryFile } from '../../../core/services/fileSystem';
import { useCameraPermission } from '../../../state/useCameraPermission';

interface PhotoCaptureProps {
  /** The receiver deletes `photo`. */
  onCapture: (photo: TemporaryFile) => void;
  onClose: () => void;
}

export function PhotoCapture(props: PhotoCaptureProps): ReactNode {
  return (
    <CameraScreen
      {...props}
      {...useCameraPermission()}
      title="Take a photo"
      exitLabel="Go back"
      alternativeHint="Without it, go back and choose a photo or file."
    />
  );
}
