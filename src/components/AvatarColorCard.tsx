import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { ColorPicker } from './ColorPicker';

interface AvatarColorCardProps {
  /** As typed so far; it may be empty. */
  name: string;
  color: string;
  onChange: (color: string) => void;
}

/** Previews a profile's avatar above its colour choices. */
export function AvatarColorCard({ name, color, onChange }: AvatarColorCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded>
      <View style={styles.avatar}>
        <Avatar name={name.trim() || '?'} color={color} size={72} />
      </View>
      <ColorPicker value={color} onChange={onChange} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  avatar: { alignItems: 'center', paddingTop: spacing.sm },
}));
