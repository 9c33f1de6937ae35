import type { ReactNode } from 'react';

import { CameraScreen } from '../../../components/CameraScreen';
import { useCameraPermission } from '../../../components/useCameraPermission';
import type { TemporaryFile } from '../../../core/services/fileSystem';
import { useServices } from '../../../state/hooks';

interface PhotoCaptureProps {
  /** The receiver deletes `photo`. */
  onCapture: (photo: TemporaryFile) => void;
  onClose: () => void;
}

export function PhotoCapture(props: PhotoCaptureProps): ReactNode {
  return (
    <CameraScreen
      {...props}
      {...useCameraPermission(useServices())}
      title="Take a photo"
      exitLabel="Go back"
      alternativeHint="Without it, go back and choose a photo or file."
    />
  );
}
