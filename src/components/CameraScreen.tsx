import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TemporaryFile } from '../core/services/fileSystem';
import type { CameraController } from '../core/services/nativeViewProps';
import { FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { useNativeViews } from './componentContext';
import { describeError } from './describeError';
import { EmptyState } from './EmptyState';
import { FormScreen } from './screens/FormScreen';
import { TorchButton } from './TorchButton';
import type { Action, PressHandler } from './Touchable';

interface CameraScreenProps {
  title: string;
  permission: 'pending' | 'granted' | 'denied';
  openSettings: PressHandler;
  /** The receiver deletes `photo`, also when it arrives after this screen has closed. */
  onCapture: (photo: TemporaryFile) => void;
  onClose: () => void;
  /** The label of the button that closes the screen when the camera cannot be used. */
  exitLabel: string;
  /** The way to continue without a camera, such as "Go back and choose a file." */
  alternativeHint: string;
  /** Another source of photos, offered in every state. */
  alternative?: Action;
  /** Drawn over the viewfinder. */
  guide?: ReactNode;
  error?: string;
}

export function CameraScreen(props: CameraScreenProps): ReactNode {
  const { title, permission, onCapture, onClose, alternative, alternativeHint } = props;
  const styles = useStyles();
  const { CameraView } = useNativeViews();
  const [controller, setController] = useState<CameraController | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [captureError, setCaptureError] = useState<string>();
  const screenProps = { title, onClose, error: props.error ?? captureError };
  const alternativeButton = alternative && <Button {...alternative} variant="tonal" />;

  if (permission === 'denied' || isUnavailable) {
    return (
      <FormScreen {...screenProps}>
        {permission === 'denied' ? (
          <EmptyState
            icon={CameraOff}
            tone="warning"
            title="Camera access is off"
            message={`You can allow the camera in Settings. ${alternativeHint}`}
            action={{ label: 'Open Settings', onPress: props.openSettings }}
          />
        ) : (
          <EmptyState
            icon={CameraOff}
            tone="neutral"
            title="The camera isn’t available"
            message={alternativeHint}
          />
        )}
        {alternativeButton}
        <Button label={props.exitLabel} variant="outlined" onPress={onClose} />
      </FormScreen>
    );
  }

  const capturePhoto = (): Promise<void> | undefined =>
    controller
      ?.capturePhoto()
      .then(onCapture, (cause: unknown) => setCaptureError(describeError(cause)));

  return (
    <FormScreen
      {...screenProps}
      isScrollable={false}
      footer={
        <>
          <Button label="Take photo" isDisabled={!controller} onPress={capturePhoto} />
          {alternativeButton}
        </>
      }
    >
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <CameraView
            isTorchOn={isTorchOn}
            onReady={setController}
            onUnavailable={() => setIsUnavailable(true)}
          />
        )}
        {props.guide}
        {controller && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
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
