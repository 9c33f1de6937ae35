import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusIcon } from '../../components/IconTile';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import { useVault } from '../../state/hooks';
import { useStartRecovery } from './useStartRecovery';

interface BlockedProfileScreenProps {
  profile: Profile;
  onBack: () => void;
}

export function BlockedProfileScreen({ profile, onBack }: BlockedProfileScreenProps): ReactNode {
  const owner = getOwnerProfile(useVault());
  const startRecovery = useStartRecovery();
  const isOwner = profile.id === owner.id;
  const remedy = isOwner
    ? 'Use the recovery code from your Emergency Kit to choose a new one.'
    : `${owner.name} can choose a new one in Settings, under Family.`;

  return (
    <FlowScreen
      isCentered
      onBack={onBack}
      picture={<StatusIcon icon={LockKeyhole} tone="warning" size={72} />}
      title={`${profile.name}’s profile is blocked`}
      message={`The PIN was wrong five times. Nothing was erased.\n\n${remedy}`}
      footer={
        <>
          {isOwner && <Button label="Use recovery code" onPress={startRecovery} />}
          <Button label="Choose another profile" variant="outlined" onPress={onBack} />
        </>
      }
    />
  );
}
