import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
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

function PinResetRow({ profile }: { profile: Profile }): ReactNode {
  const vault = useVault();
  const { id, name, color } = getOwnerProfile(vault);
  if (profile.id === id) {
    return (
      <Row
        isTitleStrong
        leading={<IconTile icon={LifeBuoy} accent="rose" />}
        title="Get your Emergency Kit"
        subtitle="Enter its recovery code, then choose new PINs."
      />
    );
  }
  return (
    <Row
      isTitleStrong
      leading={<Avatar name={name} color={color} />}
      title={`Ask ${name} to reset the PIN`}
      subtitle={
        vault.isReadOnly
          ? `It can’t be reset on this device while Kinfolio is read-only. ${name} can still open your records here, and can reset it on your other devices.`
          : 'It’s in Settings, under Family.'
      }
    />
  );
}

/** Says how a blocked or forgotten profile PIN is replaced. */
export function PinResetHelp({ profile, isBlocked, onBack }: PinResetHelpProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOwner = profile.relationship === 'owner';

  return (
    <FlowScreen
      onBack={onBack}
      status={{ icon: isBlocked ? LockKeyhole : KeyRound, tone: isBlocked ? 'warning' : 'brand' }}
      title={isBlocked ? `${profile.name}’s profile is blocked` : 'Forgot this PIN?'}
      message={
        isBlocked ? 'The PIN was wrong five times.\nNothing was erased.' : 'Your records are safe.'
      }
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
    >
      <Card>
        <PinResetRow profile={profile} />
      </Card>
    </FlowScreen>
  );
}
