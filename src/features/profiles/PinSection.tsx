import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { isOwnerPinRequired, setProfilePin } from '../../core/profiles/manageProfiles';
import { getOwnerProfile, type Profile } from '../../core/profiles/profile';
import type { Session } from '../../core/profiles/session';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';

/** Why a member cannot change the open profile's PIN, or null. */
function findMemberRestriction({ vault, isOwner }: Session, profile: Profile): string | null {
  if (isOwner) return null;
  const owner = getOwnerProfile(vault);
  if (profile.relationship === 'household') {
    return `Everyone shares this profile, so only ${owner.name} can change its PIN.`;
  }
  return owner.hasPin
    ? null
    : `${owner.name}’s profile can open every other, so it needs a PIN first. Ask ${owner.name} to set one.`;
}

function describePin({ hasPin }: Profile, isPinRequired: boolean): string {
  if (isPinRequired) return 'It can’t be removed while another profile has a PIN or limits.';
  return hasPin
    ? 'Asked for whenever this profile opens. Five wrong tries block the profile and erase nothing.'
    : 'Without one, anyone who unlocks the vault can open this profile.';
}

export function PinSection({ profile }: { profile: Profile }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: profileId, name, hasPin, relationship } = profile;
  const isOwnProfile = profileId === session.profileId;
  const restriction = findMemberRestriction(session, profile);
  const isDisabled = session.vault.isReadOnly || restriction !== null;
  const isPinRequired = hasPin && relationship === 'owner' && isOwnerPinRequired(session.vault);
  const changeLabel = isOwnProfile ? 'Change profile PIN' : 'Reset PIN';

  function startRemoval(): void {
    if (isOwnProfile) navigation.navigate('ProfilePin', { profileId, isRemoval: true });
    else setIsConfirming(true);
  }

  async function removePin(): Promise<void> {
    await setProfilePin(session, profileId, null).catch(showError);
    setIsConfirming(false);
  }

  return (
    <>
      <Section label="Profile PIN" footer={restriction ?? describePin(profile, isPinRequired)}>
        <Row
          leading={<IconTile icon={KeyRound} accent="indigo" />}
          title={hasPin ? changeLabel : 'Set a PIN'}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('ProfilePin', { profileId })}
        />
        {hasPin && (
          <Row
            leading={<IconTile icon={LockOpen} />}
            title="Remove PIN"
            isDisabled={isDisabled || isPinRequired}
            onPress={startRemoval}
          />
        )}
      </Section>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${name}’s PIN?`}
        message="Anyone who unlocks the vault will be able to open this profile."
        confirmLabel="Remove PIN"
        isDestructive
        onConfirm={removePin}
      />
    </>
  );
}
