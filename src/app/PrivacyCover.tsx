import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../components/Logo';
import { createStyles } from '../theme/createStyles';

/** Hides the screens from the app switcher, and stands in for them while the vault locks. */
export function PrivacyCover(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label="Kinfolio is hidden" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
