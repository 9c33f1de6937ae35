import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { Text } from '../../components/Text';
import { Touchable, type PressHandler } from '../../components/Touchable';
import type { Profile } from '../../core/profiles/profile';
import { createStyles } from '../../theme/createStyles';

interface ProfileTileProps {
  profile: Profile;
  isOpening: boolean;
  onPress: PressHandler;
}

export function ProfileTile({ profile, isOpening, onPress }: ProfileTileProps): ReactNode {
  const styles = useStyles();
  const { name, color, hasPin } = profile;
  const relationship = RELATIONSHIP_LABELS[profile.relationship];
  return (
    <Touchable
      aria-label={`${name}, ${relationship}${hasPin ? ', has a PIN' : ''}`}
      aria-busy={isOpening}
      onPress={onPress}
      style={styles.tile}
    >
      <Avatar name={name} color={color} size={72} />
      <Text variant="bodyStrong" isCentered numberOfLines={3} style={styles.name}>
        {name}
      </Text>
      <View style={styles.relationship}>
        {hasPin && <Icon icon={Lock} size={13} color="textMuted" />}
        <Text variant="secondary" color="textMuted">
          {isOpening ? 'Opening…' : relationship}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  name: { maxWidth: '100%', marginTop: spacing.md },
  relationship: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
