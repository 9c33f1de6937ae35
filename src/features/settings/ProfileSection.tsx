import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { Row } from '../../components/Row';
import { formatCount } from '../../core/text/formatCount';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { leaveProfile } from '../../state/sessionThunks';
import { useOpenProfile, useProfiles } from '../../state/vaultHooks';

export function ProfileSection(): ReactNode {
  const { isOwner } = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { id, name, color, relationship, hasPin } = useOpenProfile();
  const profileCount = useProfiles().length;

  return (
    <Card>
      <Row
        leading={<Avatar name={name} color={color} size={52} />}
        title={name}
        isTitleStrong
        subtitle={`${RELATIONSHIP_LABELS[relationship]} · ${hasPin ? 'Profile PIN on' : 'No profile PIN'}`}
        hasChevron
        onPress={() => navigation.navigate('ProfileDetail', { profileId: id })}
      />
      {isOwner && (
        <Row
          leading={<IconTile icon={Users} accent="indigo" />}
          title="Family"
          trailingSubtext={profileCount > 1 ? formatCount(profileCount, 'profile') : 'Just you'}
          hasChevron
          onPress={() => navigation.navigate('Family')}
        />
      )}
      {profileCount > 1 && (
        <Row
          leading={<IconTile icon={ArrowLeftRight} accent="teal" />}
          title="Switch profile"
          onPress={() => dispatch(leaveProfile())}
        />
      )}
    </Card>
  );
}
