import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { PROFILE_COLORS } from '../../components/ColorPicker';
import { useToast } from '../../components/toast/useToast';
import { hasErrorCode } from '../../core/errors';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';
import { createProfile } from '../../core/profiles/manageProfiles';
import type { Profile } from '../../core/profiles/profile';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { usePurchaseStatus } from '../../state/usePurchaseStatus';
import { useProfiles } from '../../state/vaultHooks';
import { ProfileForm, type ProfileDraft } from './ProfileForm';

function createDraft(profiles: readonly Profile[]): ProfileDraft {
  const unusedColor = Object.values(PROFILE_COLORS).find((color) =>
    profiles.every((profile) => profile.color !== color),
  );
  const hasPartner = profiles.some(({ relationship }) => relationship === 'partner');
  return {
    name: '',
    color: unusedColor ?? PROFILE_COLORS.Indigo,
    relationship: hasPartner ? 'child' : 'partner',
  };
}

export function NewProfileScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const { showToast } = useToast();
  const purchaseStatus = usePurchaseStatus().data;
  const [initialDraft] = useState(() => createDraft(profiles));
  const [wasAtLimit] = useState(profiles.length >= FREE_LIMITS.profiles);

  async function addProfile(draft: ProfileDraft): Promise<void> {
    try {
      const profileId = await createProfile(session, draft);
      showToast({ message: `${draft.name.trim()} was added`, tone: 'success' });
      navigation.replace('ProfileDetail', { profileId });
    } catch (error) {
      if (!hasErrorCode(error, 'freeLimitReached')) throw error;
      // The form stays mounted underneath, so the draft is intact on return.
      navigation.navigate('Purchase');
    }
  }

  return (
    <ProfileForm
      title="New profile"
      saveLabel="Add"
      initialDraft={initialDraft}
      onSave={addProfile}
      notice={
        wasAtLimit &&
        purchaseStatus?.isUnlocked === false && (
          <Banner
            tone="warning"
            title={`The free version has ${FREE_LIMITS.profiles} profiles.`}
            message="Unlock Kinfolio to add more. What you type here is kept."
            action={{ label: 'Unlock', onPress: () => navigation.navigate('Purchase') }}
          />
        )
      }
    >
      <Banner
        tone="brand"
        icon={KeyRound}
        message="You, as the owner, and anyone with the recovery code can open every profile, even one with its own PIN."
      />
    </ProfileForm>
  );
}
