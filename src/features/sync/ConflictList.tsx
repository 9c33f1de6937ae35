import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { useToast } from '../../components/toast/useToast';
import { dismissConflicts } from '../../core/sync/conflictReview';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useConflicts } from './syncHooks';
import { getDeviceLabel } from './syncText';

export function ConflictList(): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const query = useConflicts();
  const conflicts = query.data ?? [];

  async function dismissAllConflicts(): Promise<void> {
    await dismissConflicts(session, conflicts);
    showToast({ message: 'Kept. The other values are in each record’s History.' });
  }

  return (
    <CardList
      // The list is usually empty, so a skeleton would only flicker.
      query={query.isLoading ? undefined : query}
      items={conflicts}
      getKey={({ recordId, registerName }) => `${recordId}/${registerName}`}
      getSectionLabel={() => 'Changed on both devices'}
      renderRow={({ recordId, registerName, recordTitle, category, label, ...conflict }) => (
        <Row
          title={recordTitle}
          subtitle={
            conflict.isDeletion
              ? 'Deleted on one device, edited on another'
              : `${label}: newer on ${getDeviceLabel(session.vault, conflict.keptDeviceId)}`
          }
          leading={<CategoryIcon category={category} />}
          maxLineCount={2}
          trailingText="Review"
          onPress={() => navigation.navigate('SyncConflict', { recordId, registerName })}
        />
      )}
      footer={
        conflicts.length > 1 && (
          <Button label="Keep all as they are" variant="text" onPress={dismissAllConflicts} />
        )
      }
    />
  );
}
