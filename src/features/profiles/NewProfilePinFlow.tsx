import type { ReactNode } from 'react';

import { NewPinFlow } from '../../components/NewPinFlow';
import { setProfilePin } from '../../core/profiles/manageProfiles';
import type { Profile } from '../../core/profiles/profile';
import { useSession } from '../../state/hooks';

interface NewProfilePinFlowProps {
  profile: Profile;
  onBack: () => void;
  onDone: () => unknown;
}

export function NewProfilePinFlow({ profile, onBack, onDone }: NewProfilePinFlowProps): ReactNode {
  const session = useSession();
  const isOwnProfile = profile.id === session.profileId;

  async function savePin(pin: string): Promise<void> {
    await setProfilePin(session, profile.id, pin);
    await onDone();
  }

  return (
    <NewPinFlow
      title={isOwnProfile ? 'Choose your profile PIN' : `Choose ${profile.name}’s PIN`}
      message="It opens this profile on every device. Don’t reuse the vault’s PIN, which others may know."
      onBack={onBack}
      onChoose={savePin}
    />
  );
}
