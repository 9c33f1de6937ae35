import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNativeViews } from '../../components/componentContext';
import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';

/** Shows nothing if the image cannot be drawn, since its text is usable without it. */
export function PhotoPreview({ path }: { path: string }): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { ImageView } = useNativeViews();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <View style={[styles.frame, isWide && styles.tallFrame]}>
      <ImageView path={path} accessibilityLabel="Your photo" onError={() => setHasFailed(true)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  tallFrame: { height: 320 },
}));
