import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/screens/FormScreen';
import { useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';

export function EditingDenied({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const { isReadOnly } = useVault();
  return (
    <FormScreen title={title} onClose={() => navigation.goBack()}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Records can’t be changed here"
        message={
          isReadOnly
            ? 'Kinfolio is read-only on this device. Use another device to make changes.'
            : 'This profile can only view its records. The vault’s owner can allow editing.'
        }
      />
    </FormScreen>
  );
}
