import Files from 'lucide-react-native/icons/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusIcon } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import { useToast } from '../../components/toast/useToast';
import { countProfileContents, deleteProfile } from '../../core/profiles/manageProfiles';
import type { Profile } from '../../core/profiles/profile';
import type { Session } from '../../core/profiles/session';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useVaultQuery } from '../../state/vaultHooks';

export function DeleteProfileButton({ profile: { id, name } }: { profile: Profile }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const loadCounts = useCallback((owner: Session) => countProfileContents(owner, id), [id]);
  const counts = useVaultQuery(loadCounts, ['record']);

  async function confirmDeletion(): Promise<void> {
    await deleteProfile(session, id);
    showToast({ message: `${name}’s profile was deleted` });
    navigation.goBack();
  }

  return (
    <>
      <Button label="Delete profile" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmTaskSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete ${name}’s profile?`}
        message="This deletes the following for good, here and on every paired device. Backups made before now still hold copies."
        confirmLabel="Delete for good"
        isDestructive
        isConfirmDisabled={!counts.data}
        runTask={confirmDeletion}
      >
        <AsyncContent query={counts}>
          {({ recordCount, trashedCount, fileCount }) => (
            <Card>
              <Row
                leading={<StatusIcon icon={Files} tone="danger" size={36} />}
                title={formatCount(recordCount, 'record')}
                subtitle="With history and payments"
              />
              {trashedCount > 0 && (
                <Row
                  leading={<StatusIcon icon={Trash} tone="danger" size={36} />}
                  title={`${formatCount(trashedCount, 'record')} in Trash`}
                />
              )}
              {fileCount > 0 && (
                <Row
                  leading={<StatusIcon icon={Paperclip} tone="danger" size={36} />}
                  title={formatCount(fileCount, 'attached file')}
                />
              )}
            </Card>
          )}
        </AsyncContent>
      </ConfirmTaskSheet>
    </>
  );
}
