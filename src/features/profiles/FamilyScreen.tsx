import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import type { Profile } from '../../core/profiles/profile';
import { formatCount } from '../../core/text/formatCount';
import { useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useOpenProfile, useProfiles } from '../../state/vaultHooks';
import { OwnerPinBanner } from './OwnerPinBanner';
import { useIsProfileBlocked } from './useProfileAttemptCount';
import { useRecordCount } from './useRecordCount';

function MemberRow({ profile }: { profile: Profile }): ReactNode {
  const navigation = useAppNavigation();
  const { id, name, color, relationship, hasPin } = profile;
  const isBlocked = useIsProfileBlocked(id);
  const recordCount = formatCount(useRecordCount(id), 'record');
  const subtitle = `${RELATIONSHIP_LABELS[relationship]} · ${recordCount}`;
  const pinState = isBlocked ? 'blocked' : hasPin ? 'has a PIN' : 'no PIN';
  return (
    <Row
      aria-label={`${name}, ${subtitle}, ${pinState}`}
      leading={<Avatar name={name} color={color} />}
      title={name}
      subtitle={subtitle}
      trailing={
        isBlocked ? (
          <Badge label="Blocked" tone="warning" />
        ) : (
          hasPin && <Icon icon={Lock} size={16} color="textMuted" />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('ProfileDetail', { profileId: id })}
    />
  );
}

/** The owner's list of profiles. */
export function FamilyScreen(): ReactNode {
  const { isReadOnly } = useVault();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const owner = useOpenProfile();

  return (
    <DetailScreen
      title="Family"
      subtitle="Each profile has its own records and its own key"
      onBack={navigation.goBack}
      footer={
        !isReadOnly && (
          <Button
            label="Add a family member"
            icon={UserPlus}
            onPress={() => navigation.navigate('NewProfile')}
          />
        )
      }
    >
      {profiles.length > 1 && !owner.hasPin && (
        <OwnerPinBanner message="Anyone who unlocks the vault can open it and see everything." />
      )}
      <Section footer="You and the recovery code can open every profile. Everyone else sees only the one they have open.">
        {profiles.map((profile) => (
          <MemberRow key={profile.id} profile={profile} />
        ))}
      </Section>
    </DetailScreen>
  );
}
