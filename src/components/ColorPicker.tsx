import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACCENT_COLORS, FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

export const PROFILE_COLORS = {
  Indigo: ACCENT_COLORS.indigo,
  Teal: ACCENT_COLORS.teal,
  Rose: ACCENT_COLORS.rose,
  Gold: ACCENT_COLORS.gold,
  Purple: ACCENT_COLORS.purple,
  Grey: ACCENT_COLORS.gray,
};

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

/** Chooses a profile's avatar colour. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {Object.entries(PROFILE_COLORS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Check size={18} strokeWidth={3} color={FIXED_COLORS.onAccent} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  // The targets reach into the card's padding, so that all six fit a line at 320 points.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -sizes.cardPadding,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
