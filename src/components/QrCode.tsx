import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { SIZES } from '../theme/metrics';

// The standard's 4 modules for a version 3 code (29 modules); denser codes get more than 4.
const QUIET_ZONE_FRACTION = 4 / 37;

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
  const styles = useStyles();
  const outerSize = Math.min(size, useWindowDimensions().width - 2 * SIZES.screenInset);
  const padding = Math.round(outerSize * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ground, { padding }]}
    >
      <QrCodeSvg
        value={text}
        size={outerSize - 2 * padding}
        ecl={errorCorrectionLevel}
        color={FIXED_COLORS.qrModule}
        backgroundColor={FIXED_COLORS.qrBackground}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  ground: { alignSelf: 'center', borderRadius: 24, backgroundColor: FIXED_COLORS.qrBackground },
}));
