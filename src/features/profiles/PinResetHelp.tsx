import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import type { Vault } from '../../core/vault/vault';
import { useAppDispatch, useVault } from '../../state/hooks';
import { setPendingRoute } from '../../state/sessionSlice';
import { lockApp } from '../../state/sessionThunks';
import type { AppThunk } from '../../state/store';

interface PinResetHelpProps {
  profile: Profile;
  isBlocked?: boolean;
  onBack: () => void;
}

/** Recovery runs on a locked vault, so this locks first. */
function openRecovery(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(lockApp());
    const isLocked = getState().session.status.state === 'locked';
    if (isLocked) dispatch(setPendingRoute({ name: 'RecoverVault' }));
  };
}

function describeRemedy(vault: Vault, { relationship }: Profile): string {
  if (relationship === 'owner') {
    return 'Enter the recovery code from your Emergency Kit, then choose new PINs.';
  }
  const ownerName = getOwnerProfile(vault).name;
  return vault.isReadOnly
    ? `The PIN can’t be reset on this device while Kinfolio is read-only. ${ownerName} can still open your records here, and can reset it on your other devices.`
    : `Ask ${ownerName} to reset the PIN in Settings, under Family.`;
}

/** Says how a blocked or forgotten profile PIN is replaced. */
export function PinResetHelp({ profile, isBlocked, onBack }: PinResetHelpProps): ReactNode {
  const dispatch = useAppDispatch();
  const vault = useVault();
  const isOwner = profile.relationship === 'owner';
  const cause = isBlocked
    ? 'The PIN was wrong five times. Nothing was erased.'
    : 'Your records are safe.';

  return (
    <FlowScreen
      onBack={onBack}
      status={{ icon: isBlocked ? LockKeyhole : KeyRound, tone: isBlocked ? 'warning' : 'brand' }}
      title={isBlocked ? `${profile.name}’s profile is blocked` : 'Forgot this PIN?'}
      message={`${cause}\n\n${describeRemedy(vault, profile)}`}
      footer={
        <>
          {isOwner && <Button label="Use recovery code" onPress={() => dispatch(openRecovery())} />}
          <Button
            label={isBlocked ? 'Choose another profile' : 'Try again'}
            variant={isOwner ? 'text' : 'filled'}
            onPress={onBack}
          />
        </>
      }
    />
  );
}
