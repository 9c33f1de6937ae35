import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRef, useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeError } from '../../components/describeError';
import { IconButton } from '../../components/IconButton';
import { ProgressRow } from '../../components/ProgressRow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import type { ProfilePinFailure } from '../../core/profiles/openProfile';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import { useAppDispatch, useVault } from '../../state/hooks';
import { lockApp } from '../../state/sessionThunks';
import { useProgress } from '../../state/useProgress';
import { useProfiles } from '../../state/vaultHooks';
import { enterProfile } from './enterProfile';
import { ProfileGrid } from './ProfileGrid';
import { ProfilePinPrompt } from './ProfilePinPrompt';

interface Selection {
  profileId: string;
  isAddingMember: boolean;
}

export function ProfilePickerScreen(): ReactNode {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const profiles = useProfiles();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { fraction, runWithProgress } = useProgress();
  const isOpeningRef = useRef(false);
  const selectedProfile = profiles.find(({ id }) => id === selection?.profileId);

  async function openSelection(target: Selection, pin?: string): Promise<ProfilePinFailure | null> {
    const nextRoute = target.isAddingMember ? ({ name: 'NewProfile' } as const) : null;
    isOpeningRef.current = true;
    try {
      const entry = { profileId: target.profileId, pin, nextRoute };
      return await runWithProgress((onProgress) =>
        dispatch(enterProfile(vault, entry, onProgress)),
      );
    } finally {
      isOpeningRef.current = false;
    }
  }

  async function selectProfile(profile: Profile, isAddingMember = false): Promise<void> {
    // A second openProfile call would end the session that the first one is starting.
    if (isOpeningRef.current) return;
    const target = { profileId: profile.id, isAddingMember };
    setSelection(target);
    setErrorMessage(null);
    if (profile.hasPin) return;
    try {
      await openSelection(target);
    } catch (error) {
      setSelection(null);
      setErrorMessage(describeError(error));
    }
  }

  const progressCard = !!fraction && (
    <Card>
      <ProgressRow label="Adding synced records" fraction={fraction} />
    </Card>
  );

  if (selection && selectedProfile?.hasPin) {
    return (
      <ProfilePinPrompt
        profile={selectedProfile}
        title={`Enter ${selectedProfile.name}’s PIN`}
        message={selection.isAddingMember ? 'Only the owner can add a family member.' : undefined}
        onBack={() => setSelection(null)}
        submitPin={(pin) => openSelection(selection, pin)}
        progress={progressCard}
      />
    );
  }
  return (
    <FlowScreen
      isTitleLarge
      title="Who’s using Kinfolio?"
      actions={<IconButton icon={Lock} label="Lock" onPress={() => dispatch(lockApp())} />}
      footer={
        !vault.isReadOnly && (
          <Button
            label="Add a family member"
            icon={UserPlus}
            variant="outlined"
            onPress={() => selectProfile(getOwnerProfile(vault), true)}
          />
        )
      }
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {progressCard}
      <ProfileGrid
        profiles={profiles}
        openingProfileId={selectedProfile?.id ?? null}
        onSelect={selectProfile}
      />
    </FlowScreen>
  );
}
