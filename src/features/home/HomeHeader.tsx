import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FeatureSlot } from '../../state/feature';
import { useAppDispatch, useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { leaveProfile } from '../../state/sessionThunks';
import { useOpenProfile, useProfiles } from '../../state/vaultHooks';
import { createStyles } from '../../theme/createStyles';
import { TEXT_STYLES } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';

const AVATAR_SIZE = 44;
const AVATAR_GAP = 10;

export function HomeHeader({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { name, color } = useOpenProfile();
  const { isReadOnly } = useVault();
  const hasFamily = useProfiles().length > 1;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const { isTextCramped } = useLayout();
  // The status sits beside the avatar but outside the button, so that it is read out separately.
  const statusOffset = Math.min(0, TEXT_STYLES.heading.lineHeight * fontScale - AVATAR_SIZE);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${name}, ${hasFamily ? 'switch profile' : 'family profiles'}`}
        onPress={() => (hasFamily ? dispatch(leaveProfile()) : setIsSheetOpen(true))}
        style={styles.switcher}
      >
        <Avatar name={name} color={color} size={AVATAR_SIZE} />
        <View style={styles.nameLine}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </View>
      </Touchable>
      <View style={[styles.status, { marginTop: statusOffset }, !isTextCramped && styles.indented]}>
        {isEmpty ? (
          <Text variant="secondary" color="textMuted">
            Nothing stored yet
          </Text>
        ) : (
          <FeatureSlot name="HomeStatus" />
        )}
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your family"
        message="Each person gets a profile of their own, with their own records."
        options={[
          {
            value: 'add',
            label: 'Add a family member',
            leading: <IconTile icon={UserPlus} accent="indigo" />,
          },
        ]}
        onSelect={() => navigation.navigate(isReadOnly ? 'Family' : 'NewProfile')}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { minHeight: AVATAR_SIZE },
  switcher: { flexDirection: 'row', alignItems: 'flex-start', gap: AVATAR_GAP },
  status: { pointerEvents: 'box-none' },
  indented: { marginStart: AVATAR_SIZE + AVATAR_GAP },
  nameLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
