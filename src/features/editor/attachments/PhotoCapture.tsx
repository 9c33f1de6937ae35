import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useNativeViews } from '../../../components/componentContext';
import { describeError } from '../../../components/describeError';
import { EmptyState } from '../../../components/EmptyState';
import { FormScreen } from '../../../components/screens/FormScreen';
import type { TemporaryFile } from '../../../core/services/fileSystem';
import type { CameraController } from '../../../core/services/nativeViewProps';
import { useCameraPermission } from '../../../state/useCameraPermission';
import { FIXED_COLORS } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

interface PhotoCaptureProps {
  /** The receiver deletes `photo`. */
  onCapture: (photo: TemporaryFile) => void;
  onClose: () => void;
}

export function PhotoCapture({ onCapture, onClose }: PhotoCaptureProps): ReactNode {
  const styles = useStyles();
  const { CameraView } = useNativeViews();
  const { permission, openSettings } = useCameraPermission();
  const [controller, setController] = useState<CameraController | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [error, setError] = useState<string>();
  const screenProps = { title: 'Take a photo', onClose };

  if (permission === 'denied') {
    return (
      <FormScreen {...screenProps}>
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="Camera access is off"
          message="Allow the camera in Settings, or go back and choose a photo or file."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      </FormScreen>
    );
  }
  if (isUnavailable) {
    return (
      <FormScreen {...screenProps}>
        <EmptyState
          icon={CameraOff}
          tone="neutral"
          title="The camera isn’t available"
          message="Go back and choose a photo or file."
          action={{ label: 'Go back', onPress: onClose }}
        />
      </FormScreen>
    );
  }

  const capturePhoto = (): Promise<void> | undefined =>
    controller?.capturePhoto().then(onCapture, (cause: unknown) => setError(describeError(cause)));

  return (
    <FormScreen
      {...screenProps}
      error={error}
      isScrollable={false}
      footer={<Button label="Take photo" isDisabled={!controller} onPress={capturePhoto} />}
    >
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <CameraView
            isTorchOn={false}
            onReady={setController}
            onUnavailable={() => setIsUnavailable(true)}
          />
        )}
      </View>
    </FormScreen>
  );
}

const useStyles = createStyles(() => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: 24,
    backgroundColor: FIXED_COLORS.cameraBackground,
  },
}));
