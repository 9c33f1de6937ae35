import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Text } from '../Text';

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const styles = useStyles();
  // At 200%, the page title size would break words on a narrow phone.
  const { isLargeText } = useLayout();
  return (
    <View style={styles.block}>
      <Text role="heading" variant={isLargeText ? 'title' : 'pageTitle'}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { gap: 2, paddingHorizontal: spacing.xs },
}));
