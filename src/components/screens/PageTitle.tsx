import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';
import { useTitleVariant } from '../useTitleVariant';

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const styles = useStyles();
  const variant = useTitleVariant('pageTitle');
  return (
    <View style={styles.block}>
      <Text role="heading" variant={variant}>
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
