import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { DetailScreen } from '../../components/screens/DetailScreen';
import type { Profile } from '../../core/profiles/profile';
import { useAppNavigation } from '../../state/navigation';
import { useProfiles } from '../../state/vaultHooks';

interface ProfileLoaderProps {
  profileId: string;
  children: (profile: Profile) => ReactNode;
}

/** Resolves a route's `profileId`, which sync can delete while its screen is open. */
export function ProfileLoader({ profileId, children }: ProfileLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfiles().find(({ id }) => id === profileId);
  if (profile) return children(profile);
  return (
    <DetailScreen onBack={navigation.goBack}>
      <EmptyState icon={UserX} title="This profile was deleted" />
    </DetailScreen>
  );
}
