import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useHaptics } from './componentContext';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import type { PressHandler } from './Touchable';

interface ChoiceRowProps extends Omit<RowProps, 'role' | 'trailing' | 'hasChevron' | 'isSelected'> {
  /** `radio` for one of several, `checkbox` for any of several. */
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: PressHandler;
}

export function ChoiceRow({ isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactNode {
  const haptics = useHaptics();
  return (
    <Row
      {...rowProps}
      aria-checked={isChecked}
      onPress={() => {
        haptics.playFeedback('selection');
        return onPress();
      }}
      trailing={<ChoiceMark role={rowProps.role} isChecked={isChecked} />}
    />
  );
}

export function ChoiceMark({
  role,
  isChecked,
}: Pick<ChoiceRowProps, 'role' | 'isChecked'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[role], isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.badge },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
