import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { updateProfile } from '../../core/profiles/manageProfiles';
import { getOwnerProfile, type Permission, type Profile } from '../../core/profiles/profile';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { createStyles } from '../../theme/createStyles';
import { DeleteProfileButton } from './DeleteProfileButton';
import { OwnerPinGuide } from './OwnerPinGuide';
import { PermissionSection } from './PermissionSection';
import { PinSection } from './PinSection';
import { ProfileLoader } from './ProfileLoader';
import { useIsProfileBlocked } from './useProfileAttemptCount';
import { useRecordCount } from './useRecordCount';

function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const styles = useStyles();
  const recordCount = useRecordCount(profile.id);
  return (
    <View style={styles.header}>
      <Avatar name={profile.name} color={profile.color} size={72} />
      <Text role="heading" variant="title" isCentered style={styles.name}>
        {profile.name}
      </Text>
      <Text variant="callout" color="textMuted" isCentered>
        {RELATIONSHIP_LABELS[profile.relationship]} · {formatCount(recordCount, 'record')}
      </Text>
    </View>
  );
}

function ProfileDetail({ profile }: { profile: Profile }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const isBlocked = useIsProfileBlocked(profile.id);
  const [pendingRestriction, setPendingRestriction] = useState<Permission | null>(null);
  const canManage = session.isOwner && !session.vault.isReadOnly;
  const isOwnerProfile = profile.relationship === 'owner';

  async function changePermission(permission: Permission, isAllowed: boolean): Promise<void> {
    const needsOwnerPin = !isAllowed && !getOwnerProfile(session.vault).hasPin;
    if (needsOwnerPin) return setPendingRestriction(permission);
    await updateProfile(session, profile.id, { [permission]: isAllowed }).catch(showError);
    setPendingRestriction(null);
  }

  if (pendingRestriction) {
    return (
      <OwnerPinGuide
        goal={`limit what ${profile.name} can do`}
        onBack={() => setPendingRestriction(null)}
        onDone={() => changePermission(pendingRestriction, false)}
      />
    );
  }
  return (
    <DetailScreen
      onBack={navigation.goBack}
      actions={
        canManage && (
          <Button
            label="Edit"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('EditProfile', { profileId: profile.id })}
          />
        )
      }
    >
      <ProfileHeader profile={profile} />
      {isBlocked && (
        <Banner
          tone="warning"
          title="Blocked after five wrong PINs."
          message={
            session.vault.isReadOnly
              ? 'The PIN can’t be reset while Kinfolio is read-only.'
              : 'Reset the PIN to open this profile on this device again.'
          }
        />
      )}
      <PinSection profile={profile} />
      {!isOwnerProfile && <PermissionSection profile={profile} onChange={changePermission} />}
      {canManage && !isOwnerProfile && <DeleteProfileButton profile={profile} />}
    </DetailScreen>
  );
}

export function ProfileDetailScreen({ route }: ScreenProps<'ProfileDetail'>): ReactNode {
  return (
    <ProfileLoader profileId={route.params.profileId}>
      {(profile) => <ProfileDetail profile={profile} />}
    </ProfileLoader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  name: { maxWidth: '100%', marginTop: spacing.sm },
}));
