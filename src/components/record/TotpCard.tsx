import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatCount } from '../../core/text/formatCount';
import { generateTotpCode, getTotpSecondsRemaining } from '../../core/totp/generateTotpCode';
import { parseTotpConfig, type TotpConfig } from '../../core/totp/parseTotpConfig';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useCopyWithToast, type CopyText } from './useCopyWithToast';

const LABEL = 'One-time code';
const RING_SIZE = 38;
const RING_RADIUS = 17;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const WARNING_SECONDS = 5;

interface TotpCardProps {
  /** A base32 secret or an otpauth URI. */
  totpSecret: string;
  /** Refreshed every second by the caller. */
  nowMs: number;
  copyText: CopyText;
}

function tryParseTotpConfig(totpSecret: string): TotpConfig | null {
  try {
    return parseTotpConfig(totpSecret);
  } catch {
    return null;
  }
}

function CountdownRing({ seconds, period }: { seconds: number; period: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = RING_SIZE * Math.max(1, useWindowDimensions().fontScale * 0.75);
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: 3,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={`Changes in ${formatCount(seconds, 'second')}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={seconds <= WARNING_SECONDS ? colors.warning : colors.brand}
            strokeLinecap="round"
            strokeDasharray={RING_CIRCUMFERENCE}
            strokeDashoffset={RING_CIRCUMFERENCE * (1 - seconds / period)}
          />
        </Svg>
      </View>
      <Text variant="captionStrong" isTabular>
        {seconds}
      </Text>
    </View>
  );
}

export function TotpCard({ totpSecret, nowMs, copyText }: TotpCardProps): ReactNode {
  const styles = useStyles();
  const copyWithToast = useCopyWithToast(copyText);
  const config = useMemo(() => tryParseTotpConfig(totpSecret), [totpSecret]);
  if (!config) {
    return (
      <Banner
        tone="warning"
        message="The setup key for one-time codes can’t be read. Enter it again."
      />
    );
  }

  const code = generateTotpCode(config, nowMs);
  const splitIndex = Math.ceil(code.length / 2);
  return (
    <Card isPadded style={styles.card}>
      <CountdownRing seconds={getTotpSecondsRemaining(config, nowMs)} period={config.period} />
      <View style={styles.code}>
        <Text variant="label" color="textMuted">
          {LABEL}
        </Text>
        <Text variant="codeLarge" aria-label={[...code].join(' ')}>
          {`${code.slice(0, splitIndex)} ${code.slice(splitIndex)}`}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon={Copy}
        label={`Copy ${LABEL}`}
        onPress={() => copyWithToast(LABEL, code, { isSecret: true })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  code: { flex: 1 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
