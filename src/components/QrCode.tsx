import { create as createQrCode } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { SIZES } from '../theme/metrics';
import { useKeepAwake } from './componentContext';
import { computeQrCodeLayout } from './qrCodeLayout';

const MAX_CORNER_RADIUS = 24;

interface QrCodeProps {
  text: string;
  accessibilityLabel: string;
  /** Includes the quiet zone. A narrow screen reduces it. */
  size?: number;
  errorCorrectionLevel?: 'L' | 'M' | 'Q' | 'H';
}

/** Black on white in both schemes, because many scanners cannot read an inverted code. */
export function QrCode({
  text,
  accessibilityLabel,
  size = 316,
  errorCorrectionLevel = 'M',
}: QrCodeProps): ReactNode {
  useKeepAwake();
  const styles = useStyles();
  const { width, scale } = useWindowDimensions();
  // A fixed mask skips the search for the best one, which does not affect the size.
  const moduleCount = useMemo(
    () => createQrCode(text, { errorCorrectionLevel, maskPattern: 0 }).modules.size,
    [text, errorCorrectionLevel],
  );
  const { symbolSize, padding } = computeQrCodeLayout({
    moduleCount,
    preferredSize: Math.min(size, width - 2 * SIZES.screenInset),
    maxSize: width,
    pixelRatio: scale,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.background, { padding, borderRadius: Math.min(padding, MAX_CORNER_RADIUS) }]}
    >
      <QrCodeSvg
        value={text}
        size={symbolSize}
        ecl={errorCorrectionLevel}
        color={FIXED_COLORS.qrModule}
        backgroundColor={FIXED_COLORS.qrBackground}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  background: { alignSelf: 'center', backgroundColor: FIXED_COLORS.qrBackground },
}));
