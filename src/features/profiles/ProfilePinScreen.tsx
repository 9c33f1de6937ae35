import { useState, type ReactNode } from 'react';

import { useToast } from '../../components/toast/useToast';
import { setProfilePin } from '../../core/profiles/manageProfiles';
import { verifyProfilePin, type ProfilePinFailure } from '../../core/profiles/openProfile';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { leaveProfile } from '../../state/sessionThunks';
import { NewProfilePinFlow } from './NewProfilePinFlow';
import { OwnerPinGuide } from './OwnerPinGuide';
import { ProfileLoader } from './ProfileLoader';
import { ProfilePinPrompt } from './ProfilePinPrompt';

type Step = 'ownerPin' | 'currentPin' | 'newPin';

function PinSteps({ profile, isRemoval }: { profile: Profile; isRemoval: boolean }): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [step, setStep] = useState<Step>(() => {
    if (profile.id === session.profileId) return profile.hasPin ? 'currentPin' : 'newPin';
    return getOwnerProfile(session.vault).hasPin ? 'newPin' : 'ownerPin';
  });

  function finishSteps(message: string): void {
    showToast({ message, tone: 'success' });
    navigation.goBack();
  }

  async function submitCurrentPin(pin: string): Promise<ProfilePinFailure | null> {
    const result = await verifyProfilePin(session.vault, profile.id, pin);
    // A blocked profile must not stay open for whoever was guessing.
    if (result.status === 'blocked') await dispatch(leaveProfile());
    if (result.status !== 'correct') return result;
    if (isRemoval) {
      await setProfilePin(session, profile.id, null);
      finishSteps('Profile PIN removed');
    } else {
      setStep('newPin');
    }
    return null;
  }

  switch (step) {
    case 'ownerPin':
      return (
        <OwnerPinGuide
          goal={`give ${profile.name} a PIN`}
          onBack={navigation.goBack}
          onDone={() => setStep('newPin')}
        />
      );
    case 'currentPin':
      return (
        <ProfilePinPrompt
          profile={profile}
          title="Enter your profile PIN"
          message={isRemoval ? 'Your profile will then open without one.' : undefined}
          onBack={navigation.goBack}
          submitPin={submitCurrentPin}
        />
      );
    case 'newPin':
      return (
        <NewProfilePinFlow
          profile={profile}
          onBack={navigation.goBack}
          onDone={() => finishSteps('Profile PIN saved')}
        />
      );
  }
}

export function ProfilePinScreen({ route }: ScreenProps<'ProfilePin'>): ReactNode {
  const { profileId, isRemoval = false } = route.params;
  return (
    <ProfileLoader profileId={profileId}>
      {(profile) => <PinSteps profile={profile} isRemoval={isRemoval} />}
    </ProfileLoader>
  );
}
