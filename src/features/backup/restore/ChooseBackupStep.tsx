import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AsyncContent, type Query } from '../../../components/AsyncContent';
import { BenefitList } from '../../../components/BenefitList';
import { Button } from '../../../components/Button';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { SectionHeader } from '../../../components/Section';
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

const REQUIREMENTS = [
  {
    icon: Archive,
    accent: 'indigo',
    title: 'The backup file',
    subtitle:
      'A .tar file whose name starts with Kinfolio. The Emergency Kit says where it is kept.',
  },
  {
    icon: LifeBuoy,
    accent: 'rose',
    title: 'The Emergency Kit',
    subtitle: 'The printed page with the recovery code. You don’t need anyone’s PIN.',
  },
] as const;

function RestoreRequirements(): ReactNode {
  return (
    <View>
      <SectionHeader label="What you need" />
      <BenefitList benefits={REQUIREMENTS} />
    </View>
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
