import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

const MIN_FOUR_ROW_HEIGHT = 500;
/** Keys keep their size at enlarged text, so a digit grows only until it fills its key. */
const MAX_DIGIT_SCALE = 1.6;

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
  const { width, height } = useWindowDimensions();
  const keySize = Math.round(clamp(height * 0.09, 52, 76));
  // Four rows of keys do not fit a phone in landscape.
  const isTwoRows = height < MIN_FOUR_ROW_HEIGHT && width > height;
  const columnCount = isTwoRows ? 7 : 3;
  const keySizeStyle = { width: keySize, height: keySize };
  const columnGap = isTwoRows ? 12 : 26;

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey, keySizeStyle]}
        pressedStyle={styles.pressed}
      >
        <Text
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          style={{ fontSize: keySize * 0.4, lineHeight: keySize / 2 }}
        >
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
        style={[styles.key, keySizeStyle]}
        pressedStyle={styles.pressed}
      >
        <Icon icon={icon} size={26} />
      </Touchable>
    );
  }

  const spacer = <View style={keySizeStyle} />;
  const extraKey = biometricKey ? renderIconKey(biometricKey) : spacer;
  const deleteKey = renderIconKey({ icon: Delete, label: 'Delete last digit', onPress: onDelete });
  const gridWidth = columnCount * (keySize + columnGap) - columnGap + 1;

  return (
    <View style={[styles.grid, { width: gridWidth, columnGap, rowGap: keySize / 6 }]}>
      {isTwoRows ? (
        <>
          {spacer}
          {[...'12345'].map(renderDigitKey)}
          {deleteKey}
          {extraKey}
          {[...'67890'].map(renderDigitKey)}
        </>
      ) : (
        <>
          {[...'123456789'].map(renderDigitKey)}
          {extraKey}
          {renderDigitKey('0')}
          {deleteKey}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  digitKey: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.border },
}));
