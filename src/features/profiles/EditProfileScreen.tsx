import { useState, type ReactNode } from 'react';

import { updateProfile } from '../../core/profiles/manageProfiles';
import type { Profile } from '../../core/profiles/profile';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { ProfileForm, type ProfileDraft } from './ProfileForm';
import { ProfileLoader } from './ProfileLoader';

declare module '../../state/navigation' {
  interface RouteParams {
    EditProfile: { profileId: string };
  }
}

function EditProfileForm({ profile }: { profile: Profile }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const { name, color, relationship } = profile;
  const [initialDraft] = useState<ProfileDraft>({ name, color, relationship });

  /** Writes only the edited properties, so that a change which sync brought meanwhile survives. */
  async function saveChanges(draft: ProfileDraft): Promise<void> {
    const changes = Object.entries(draft).filter(
      ([key, value]) => value !== initialDraft[key as keyof ProfileDraft],
    );
    await updateProfile(session, profile.id, Object.fromEntries(changes));
    navigation.goBack();
  }

  return <ProfileForm title="Edit profile" initialDraft={initialDraft} onSave={saveChanges} />;
}

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): ReactNode {
  return (
    <ProfileLoader profileId={route.params.profileId}>
      {(profile) => <EditProfileForm profile={profile} />}
    </ProfileLoader>
  );
}
