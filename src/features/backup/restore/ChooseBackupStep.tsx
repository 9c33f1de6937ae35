import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { AsyncContent, type Query } from '../../../components/AsyncContent';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { Section } from '../../../components/Section';
import type { LocalBackup } from '../../../core/backup/localBackups';
import { BackupSections } from '../BackupSections';

interface ChooseBackupStepProps {
  query: Query<LocalBackup[]>;
  /** Of the unlocked vault; otherwise the vault with the latest backup comes first. */
  vaultId: string | undefined;
  onSelect: (backup: LocalBackup) => Promise<void>;
  onPickFile: () => Promise<void>;
  onBack: () => void;
}

function RestoreRequirements(): ReactNode {
  return (
    <Section label="What you need">
      <Row
        isTitleStrong
        title="The backup file"
        subtitle="A .tar file whose name starts with Kinfolio. The Emergency Kit says where it is kept."
        leading={<IconTile icon={Archive} accent="indigo" />}
      />
      <Row
        isTitleStrong
        title="The Emergency Kit"
        subtitle="The printed page with the recovery code. You don’t need anyone’s PIN."
        leading={<IconTile icon={LifeBuoy} accent="rose" />}
      />
    </Section>
  );
}

export function ChooseBackupStep({
  query,
  vaultId,
  onSelect,
  onPickFile,
  onBack,
}: ChooseBackupStepProps): ReactNode {
  const hasBackups = !!query.data?.length;
  return (
    <FlowScreen
      title="Restore a backup"
      message="You’ll see what it holds first."
      onBack={onBack}
      footer={
        <Button
          label="Choose a backup file"
          icon={FolderOpen}
          variant={hasBackups ? 'tonal' : 'filled'}
          onPress={onPickFile}
        />
      }
    >
      <AsyncContent
        query={query}
        errorTitle="The backups on this device couldn’t be listed"
        empty={<RestoreRequirements />}
      >
        {(backups) => (
          <BackupSections
            backups={backups}
            vaultId={vaultId ?? backups[0]?.vaultId}
            onSelect={onSelect}
          />
        )}
      </AsyncContent>
    </FlowScreen>
  );
}
