import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useNativeViews } from './componentContext';
import { EmptyState } from './EmptyState';
import { Text } from './Text';
import { TorchButton } from './TorchButton';
import type { PressHandler } from './Touchable';

const FRAME_CORNERS_PATH =
  'M16 28v-7a5 5 0 0 1 5-5h7M72 16h7a5 5 0 0 1 5 5v7M84 72v7a5 5 0 0 1-5 5h-7M28 84h-7a5 5 0 0 1-5-5v-7';

interface QrScannerProps {
  permission: 'pending' | 'granted' | 'denied';
  onOpenSettings: PressHandler;
  onScan: (text: string) => void;
  /** What to point the camera at. */
  hint: string;
  /** The way to continue without a camera, such as "Type the code instead." */
  alternativeHint: string;
}

export function QrScanner({
  permission,
  onOpenSettings,
  onScan,
  hint,
  alternativeHint,
}: QrScannerProps): ReactNode {
  const styles = useStyles();
  const { CameraView } = useNativeViews();
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'unavailable'>(
    'starting',
  );
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title="Camera access is off"
        message={`Allow the camera in Settings to scan. ${alternativeHint}`}
        action={{ label: 'Open Settings', onPress: onOpenSettings }}
        actionVariant="tonal"
      />
    );
  }
  if (cameraStatus === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="neutral"
        title="The camera isn’t available"
        message={alternativeHint}
      />
    );
  }

  return (
    <View style={styles.scanner}>
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <CameraView
            isTorchOn={isTorchOn}
            onReady={() => setCameraStatus('ready')}
            onUnavailable={() => setCameraStatus('unavailable')}
            onQrCodeScanned={onScan}
          />
        )}
        <View style={styles.guide}>
          {cameraStatus === 'starting' ? (
            <ActivityIndicator aria-label="Starting the camera" color={FIXED_COLORS.onAccent} />
          ) : (
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={FRAME_CORNERS_PATH}
                fill="none"
                stroke={FIXED_COLORS.onAccent}
                strokeWidth={1.2}
                strokeLinecap="round"
              />
            </Svg>
          )}
        </View>
        {cameraStatus === 'ready' && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      </View>
      <Text color="textBody" isCentered>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scanner: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: spacing.lg },
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: 24,
    backgroundColor: FIXED_COLORS.cameraBackground,
  },
  guide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
