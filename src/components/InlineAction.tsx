import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

interface InlineActionProps extends Action {
  color?: ColorName;
  accessibilityLabel?: string;
}

/** An unpadded text button at the end of a heading, row, field or banner, such as "See all". */
export function InlineAction({
  label,
  onPress,
  color,
  accessibilityLabel,
}: InlineActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <Text variant="action" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
