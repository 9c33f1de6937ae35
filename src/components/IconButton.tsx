import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { OPACITIES } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable, type Action } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  /** `outlined` and `filled` are for headers, `plain` for rows and fields. */
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.circle, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
  // Aligns the glyph, not its touch target, with the card's padding.
  plain: { marginEnd: -10 },
  disabled: { opacity: OPACITIES.disabled },
}));
