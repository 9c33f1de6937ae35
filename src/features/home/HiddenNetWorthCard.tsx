import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBiometricLabel } from '../../components/biometricLabels';
import { useHaptics } from '../../components/componentContext';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setNetWorthRevealed } from '../../state/sessionSlice';
import { useBiometricType } from '../../state/useBiometricType';
import { useVaultSettings } from '../../state/vaultHooks';
import { NET_WORTH_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { NetWorthSurface, surfaceTextStyles } from './NetWorthSurface';

const DOT_COUNT = 6;

export function HiddenNetWorthCard(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const { preferredCurrency } = useVaultSettings();
  const usesBiometrics = useAppSelector((state) => state.deviceSettings.biometricUnlock === 'on');
  const biometricType = useBiometricType();
  const Glyph = usesBiometrics && biometricType ? getBiometricLabel(biometricType).icon : Eye;

  async function revealNetWorth(): Promise<void> {
    if (!(await dispatch(authenticateUser('reveal your net worth')))) return;
    haptics.playFeedback('success');
    dispatch(setNetWorthRevealed(true));
  }

  return (
    <NetWorthSurface>
      <View accessible aria-label="Net worth, hidden">
        <Text variant="secondary" style={surfaceTextStyles.label}>
          Net worth · {preferredCurrency}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: DOT_COUNT }, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </View>
      </View>
      <Touchable onPress={revealNetWorth} style={styles.button}>
        <View aria-hidden>
          <Glyph size={20} color={NET_WORTH_COLORS.text} />
        </View>
        <Text variant="action" style={surfaceTextStyles.text}>
          Reveal
        </Text>
      </Touchable>
    </NetWorthSurface>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  dots: { flexDirection: 'row', gap: 10, paddingTop: 15, paddingBottom: 20 },
  dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: NET_WORTH_COLORS.text },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: NET_WORTH_COLORS.overlay,
  },
}));
