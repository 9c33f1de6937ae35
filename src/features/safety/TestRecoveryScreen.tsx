import { useEffect, useState, type ReactNode } from 'react';

import { BACKUP_MESSAGES } from '../../components/backupMessages';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useHaptics } from '../../components/componentContext';
import { describeError, type MessagesByCode } from '../../components/describeError';
import { ProgressRow } from '../../components/ProgressRow';
import { RecoveryCodeEntry } from '../../components/RecoveryCodeEntry';
import { Row } from '../../components/Row';
import { readCurrentKitArchive } from '../../core/safety/testedBackup';
import { testRecovery, type RecoveryTestResult } from '../../core/safety/testRecovery';
import type { TemporaryFile } from '../../core/services/fileSystem';
import { removeQuietly } from '../../core/storage/files';
import { getCurrentKitId } from '../../core/vault/emergencyKit';
import { useBackupStatus } from '../../state/backupHooks';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useProgress } from '../../state/useProgress';
import { BackupOriginIcon } from './BackupOriginIcon';
import { RecoveryTestResultScreen } from './RecoveryTestResultScreen';

const RETRY_ADVICE = 'Tap Backup now under Backup and export, then test again.';
const DAMAGED_MESSAGE = `The newest backup is damaged. ${RETRY_ADVICE}`;

const CHOSEN_FILE_MESSAGES: MessagesByCode = {
  ...BACKUP_MESSAGES,
  backupOfOtherVault: 'That backup is from a different vault. Choose one of this vault’s.',
  backupOfOtherKit: ({ kitId }) =>
    `That backup opens with kit ${kitId}, not with your current kit. Save a new copy in its place.`,
};

const NEWEST_BACKUP_MESSAGES: MessagesByCode = {
  ...CHOSEN_FILE_MESSAGES,
  backupDamaged: DAMAGED_MESSAGE,
  backupTruncated: DAMAGED_MESSAGE,
  notABackup: DAMAGED_MESSAGE,
  outsideCopyMissing: `The backup folder has no backup for this kit. ${RETRY_ADVICE}`,
  locationUnavailable: 'Kinfolio can’t reach the backup folder. Reconnect it, or choose a file.',
  verificationFailed: 'A backup couldn’t be made for the test. Restart this device and try again.',
};

function TestedBackupRow({ chosenFile }: { chosenFile: TemporaryFile | undefined }): ReactNode {
  const location = useBackupStatus()?.location;
  if (chosenFile) {
    return (
      <Row
        title="The file that you chose"
        subtitle={chosenFile.name}
        leading={<BackupOriginIcon kind="chosenFile" />}
      />
    );
  }
  return (
    <Row
      title="Your newest backup"
      subtitle={location ? `In ${location.name}` : 'On this device'}
      leading={<BackupOriginIcon kind={location ? 'location' : 'inApp'} />}
    />
  );
}

export function TestRecoveryScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const { fraction, runWithProgress } = useProgress();
  const [chosenFile, setChosenFile] = useState<TemporaryFile>();
  const [fileErrorMessage, setFileErrorMessage] = useState<string>();
  const [result, setResult] = useState<RecoveryTestResult>();
  const { vault } = session;
  const { fileSystem, filePicker } = vault.services;

  useEffect(() => {
    if (chosenFile) return () => void removeQuietly(fileSystem, chosenFile.path);
  }, [fileSystem, chosenFile]);

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickDocument();
    if (!file) return;
    try {
      await readCurrentKitArchive(vault, file.path);
      setChosenFile(file);
      setFileErrorMessage(undefined);
    } catch (error) {
      setFileErrorMessage(describeError(error, CHOSEN_FILE_MESSAGES));
      await removeQuietly(fileSystem, file.path);
    }
  }

  async function runTest(code: string): Promise<void> {
    setFileErrorMessage(undefined);
    const request = { code, chosenFile };
    setResult(await runWithProgress((onProgress) => testRecovery(session, request, onProgress)));
    haptics.playFeedback('success');
  }

  if (result) return <RecoveryTestResultScreen result={result} />;
  return (
    <RecoveryCodeEntry
      services={vault.services}
      title="Test recovery"
      message={`Enter the code from printed kit ${getCurrentKitId(vault)}, as your family would.`}
      submitLabel="Run the test"
      messagesByCode={chosenFile ? CHOSEN_FILE_MESSAGES : NEWEST_BACKUP_MESSAGES}
      onBack={navigation.goBack}
      onSubmit={runTest}
    >
      {fileErrorMessage && <Banner tone="danger" message={fileErrorMessage} />}
      <Card>
        <TestedBackupRow chosenFile={chosenFile} />
        {fraction === null ? (
          <Row title="Test another file" titleColor="brand" isTitleStrong onPress={chooseFile} />
        ) : (
          <ProgressRow label="Reading every record and file" fraction={fraction} />
        )}
      </Card>
    </RecoveryCodeEntry>
  );
}
