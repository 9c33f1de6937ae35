import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FeatureSlot } from '../../state/feature';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { leaveProfile } from '../../state/sessionThunks';
import { useOpenProfile, useProfiles } from '../../state/vaultHooks';
import { createStyles } from '../../theme/createStyles';

const AVATAR_SIZE = 44;

export function HomeHeader({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { name, color } = useOpenProfile();
  const hasFamily = useProfiles().length > 1;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <Touchable
        aria-label={`${name}, ${hasFamily ? 'switch profile' : 'family profiles'}`}
        onPress={() => (hasFamily ? dispatch(leaveProfile()) : setIsSheetOpen(true))}
        style={styles.switcher}
      >
        <Avatar name={name} color={color} size={AVATAR_SIZE} />
        <View style={styles.titles}>
          <View style={styles.nameLine}>
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </View>
          {isEmpty ? (
            <Text variant="secondary" color="textMuted">
              Nothing stored yet
            </Text>
          ) : (
            <FeatureSlot name="HomeStatus" />
          )}
        </View>
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your family"
        message="Each person gets a profile of their own, with their own records."
        options={[
          {
            value: 'add',
            label: 'Add a family member',
            description: 'In Settings',
            leading: <IconTile icon={UserPlus} accent="indigo" />,
          },
        ]}
        onSelect={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  switcher: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  titles: { flex: 1, minHeight: AVATAR_SIZE, justifyContent: 'center' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
