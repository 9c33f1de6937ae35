import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface CardProps {
  /** Pads free-form content. Otherwise each child is a row, with a divider above it. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {isPadded ? children : addDividers(children, styles.dividedRow)}
    </View>
  );
}

function addDividers(children: ReactNode, rowStyle: ViewStyle): ReactNode {
  return Children.map(children, (child) => {
    if (isValidElement<{ children: ReactNode }>(child) && child.type === Fragment) {
      return addDividers(child.props.children, rowStyle);
    }
    return isValidElement(child) ? <View style={rowStyle}>{child}</View> : null;
  });
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  padded: { gap: spacing.sm, padding: sizes.cardPadding },
  // The negative margin clips the first divider and collapses that of a child which renders null.
  dividedRow: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.divider },
}));
