import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { CameraScreen } from '../../components/CameraScreen';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { FormScreen } from '../../components/screens/FormScreen';
import { useCameraPermission } from '../../components/useCameraPermission';
import type { SlotProps } from '../../state/feature';
import { useServices } from '../../state/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { FrameGuide } from './FrameGuide';
import { PhotoPreview } from './PhotoPreview';
import { ScanReview } from './ScanReview';
import { usePhotoScan } from './usePhotoScan';

const TITLE = 'Scan';
const MANUAL_ENTRY_LABEL = 'Enter details by hand';

const FAILURE_STATES = {
  noText: {
    icon: ScanText,
    title: 'No text found',
    message: 'Lay it flat in good light, fill the frame and hold still.',
  },
  failed: {
    icon: ImageOff,
    title: 'This photo couldn’t be read',
    message: 'Take it again, or choose a different photo.',
  },
};

export function RecordScanner({
  values,
  onConfirm,
  onClose,
}: SlotProps['RecordScanner']): ReactNode {
  const { colors } = useTheme();
  const cameraAccess = useCameraPermission(useServices());
  const { state, scanPhoto, choosePhoto, retakePhoto, releasePhoto } = usePhotoScan();
  const choosePhotoAction = { label: 'Choose a photo', onPress: choosePhoto };

  switch (state.step) {
    case 'camera':
      return (
        <CameraScreen
          {...cameraAccess}
          title={TITLE}
          error={state.error}
          guide={<FrameGuide category={values.category} />}
          alternative={choosePhotoAction}
          alternativeHint="Choose a photo or type the details instead."
          exitLabel={MANUAL_ENTRY_LABEL}
          onCapture={(file) => void scanPhoto({ file, source: 'camera' })}
          onClose={onClose}
        />
      );
    case 'reading':
      return (
        <FormScreen title={TITLE} onClose={onClose}>
          <PhotoPreview path={state.photo.file.path} />
          <Card>
            <Row
              leading={<ActivityIndicator color={colors.textMuted} />}
              title="Reading the text…"
              subtitle="The photo never leaves this device."
            />
          </Card>
        </FormScreen>
      );
    case 'review':
      return (
        <ScanReview
          photo={state.photo}
          lines={state.lines}
          values={values}
          onRetake={retakePhoto}
          onClose={onClose}
          onConfirm={(changes) => {
            releasePhoto();
            onConfirm(changes, state.photo.file);
          }}
        />
      );
    default:
      return (
        <FormScreen title={TITLE} onClose={onClose}>
          <EmptyState
            {...FAILURE_STATES[state.step]}
            tone="neutral"
            action={{ label: 'Retake', onPress: retakePhoto }}
          />
          <Button {...choosePhotoAction} variant="tonal" />
          <Button label={MANUAL_ENTRY_LABEL} variant="outlined" onPress={onClose} />
        </FormScreen>
      );
  }
}
