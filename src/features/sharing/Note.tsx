import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

export function Note({ text, isCentered }: { text: string; isCentered?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="secondary" color="textMuted" isCentered={isCentered} style={styles.note}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ sizes }) => ({ note: { paddingHorizontal: sizes.cardPadding } }));
