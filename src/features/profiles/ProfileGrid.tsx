import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../core/profiles/profile';
import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { ProfileTile } from './ProfileTile';

interface ProfileGridProps {
  profiles: readonly Profile[];
  openingProfileId: string | null;
  onSelect: (profile: Profile) => unknown;
}

export function ProfileGrid({ profiles, openingProfileId, onSelect }: ProfileGridProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.grid}>
      {profiles.map((profile) => (
        <View key={profile.id} style={[styles.cell, !isLargeText && styles.halfWidth]}>
          <ProfileTile
            profile={profile}
            isOpening={profile.id === openingProfileId}
            onPress={() => onSelect(profile)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -sizes.cardGap / 2 },
  cell: { width: '100%', padding: sizes.cardGap / 2 },
  halfWidth: { width: '50%' },
}));
