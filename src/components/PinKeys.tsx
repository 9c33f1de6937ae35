import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

export interface BiometricKey extends Action {
  icon: LucideIcon;
}

interface PinKeysProps {
  isDisabled: boolean;
  biometricKey?: BiometricKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeys({ isDisabled, biometricKey, onDigit, onDelete }: PinKeysProps): ReactNode {
  const styles = useStyles();
  const keySize = Math.round(clamp(useWindowDimensions().height * 0.09, 52, 76));
  const keyShape = { width: keySize, height: keySize };
  const columnGap = 26;

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey, keyShape]}
        pressedStyle={styles.pressed}
      >
        <Text allowFontScaling={false} style={{ fontSize: keySize * 0.4, lineHeight: keySize / 2 }}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: BiometricKey): ReactNode {
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.key, keyShape]}
        pressedStyle={styles.pressed}
      >
        <Icon icon={icon} size={26} />
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.grid,
        { width: 3 * keySize + 2 * columnGap + 1, columnGap, rowGap: keySize / 6 },
      ]}
    >
      {[...'123456789'].map(renderDigitKey)}
      {biometricKey ? renderIconKey(biometricKey) : <View style={keyShape} />}
      {renderDigitKey('0')}
      {renderIconKey({ icon: Delete, label: 'Delete last digit', onPress: onDelete })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  digitKey: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.border },
}));
