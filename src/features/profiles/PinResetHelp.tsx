import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusIcon } from '../../components/IconTile';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import { useAppDispatch, useVault } from '../../state/hooks';
import { lockApp } from '../../state/sessionThunks';

interface PinResetHelpProps {
  profile: Profile;
  isBlocked?: boolean;
  onBack: () => void;
}

/** Says how a blocked or forgotten profile PIN is replaced. */
export function PinResetHelp({ profile, isBlocked, onBack }: PinResetHelpProps): ReactNode {
  const dispatch = useAppDispatch();
  const owner = getOwnerProfile(useVault());
  const isOwner = profile.id === owner.id;
  const cause = isBlocked
    ? 'The PIN was wrong five times. Nothing was erased.'
    : 'Your records are safe, and the PIN can be replaced.';
  const remedy = isOwner
    ? 'Get your Emergency Kit, then tap “Use recovery code” on the lock screen to choose a new PIN.'
    : `Ask ${owner.name} to reset it in Settings, under Family.`;

  return (
    <FlowScreen
      isCentered
      onBack={onBack}
      picture={
        <StatusIcon
          icon={isBlocked ? LockKeyhole : KeyRound}
          tone={isBlocked ? 'warning' : 'brand'}
          size={72}
        />
      }
      title={isBlocked ? `${profile.name}’s profile is blocked` : 'Forgot this PIN?'}
      message={`${cause}\n\n${remedy}`}
      footer={
        <>
          {isOwner && <Button label="Go to the lock screen" onPress={() => dispatch(lockApp())} />}
          <Button
            label={isBlocked ? 'Choose another profile' : 'Try again'}
            variant="outlined"
            onPress={onBack}
          />
        </>
      }
    />
  );
}
