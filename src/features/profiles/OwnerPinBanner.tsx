import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { isOwnerPinRequired } from '../../core/profiles/manageProfiles';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useOpenProfile } from '../../state/vaultHooks';

export function OwnerPinBanner({ message }: { message: string }): ReactNode {
  const { vault, profileId } = useSession();
  const navigation = useAppNavigation();
  const action = {
    label: 'Set PIN',
    onPress: () => navigation.navigate('ProfilePin', { profileId }),
  };
  return (
    <Banner
      tone="warning"
      title="Your profile has no PIN."
      message={message}
      action={vault.isReadOnly ? undefined : action}
    />
  );
}

/** Sync or a restore can combine an owner without a PIN and a member who depends on one. */
export function MissingOwnerPinNotice(): ReactNode {
  const { vault, isOwner } = useSession();
  // Renders again whenever any profile or key slot changes.
  const { hasPin } = useOpenProfile();
  if (!isOwner || hasPin || !isOwnerPinRequired(vault)) return null;
  return (
    <OwnerPinBanner message="Anyone can open it and get past your family’s PINs and permissions." />
  );
}
