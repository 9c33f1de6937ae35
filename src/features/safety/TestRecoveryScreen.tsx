import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { useHaptics } from '../../components/componentContext';
import type { MessagesByCode } from '../../components/describeError';
import { IconTile } from '../../components/IconTile';
import { ProgressRow } from '../../components/ProgressRow';
import { RecoveryCodeEntry } from '../../components/RecoveryCodeEntry';
import { Row } from '../../components/Row';
import { testRecovery, type RecoveryTestResult } from '../../core/backup/testRecovery';
import { getCurrentKitId } from '../../core/vault/emergencyKit';
import { useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useProgress } from '../../state/useProgress';
import { RecoveryTestResultScreen } from './RecoveryTestResultScreen';

const DAMAGED_MESSAGE =
  'The newest backup is damaged. Tap Backup now under Backup and export, then test again.';

const MESSAGES: MessagesByCode = {
  backupDamaged: DAMAGED_MESSAGE,
  backupTruncated: DAMAGED_MESSAGE,
  notABackup: DAMAGED_MESSAGE,
  verificationFailed: 'A backup couldn’t be made for the test. Restart this device and try again.',
};

export function TestRecoveryScreen(): ReactNode {
  const vault = useVault();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const { fraction, runWithProgress } = useProgress();
  const [result, setResult] = useState<RecoveryTestResult>();

  async function runTest(code: string): Promise<void> {
    setResult(await runWithProgress((onProgress) => testRecovery(vault, code, onProgress)));
    haptics.playFeedback('success');
  }

  if (result) return <RecoveryTestResultScreen result={result} />;
  return (
    <RecoveryCodeEntry
      services={vault.services}
      title="Test recovery"
      message="Enter the code from the printed kit, as your family would."
      submitLabel="Run the test"
      messagesByCode={MESSAGES}
      onBack={navigation.goBack}
      onSubmit={runTest}
    >
      <Card>
        <Row
          title={`Kit ${getCurrentKitId(vault)}`}
          subtitle="Tried against your newest backup"
          leading={<IconTile icon={LifeBuoy} accent="rose" />}
        />
        {fraction !== null && (
          <ProgressRow label="Reading every record and file" fraction={fraction} />
        )}
      </Card>
    </RecoveryCodeEntry>
  );
}
