import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';

interface RestoreFromBackupProps {
  title: string;
  subject: 'record' | 'file';
}

/** The state of damaged data that only a backup can replace. */
export function RestoreFromBackup({ title, subject }: RestoreFromBackupProps): ReactNode {
  const navigation = useAppNavigation();
  const { isOwner } = useSession();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={`${isOwner ? 'Restore' : 'Ask the vault’s owner to restore'} a backup from before the damage to get this ${subject} back.`}
      action={
        isOwner
          ? { label: 'Open backups', onPress: () => navigation.navigate('Backups') }
          : undefined
      }
    />
  );
}
