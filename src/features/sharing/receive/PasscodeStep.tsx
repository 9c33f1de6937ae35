import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useLocale } from '../../../components/componentContext';
import { TextField } from '../../../components/fields/TextField';
import { TaskProgressBar } from '../../../components/ProgressBar';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { hasErrorCode } from '../../../core/errors';
import { importShare, type SharePackage } from '../../../core/sharing/importShare';
import { useSession } from '../../../state/hooks';
import { useNow } from '../../../state/useNow';
import { describeShareError, formatDayAndTime } from '../describeShares';

const RETRYABLE_CODES = ['wrongPasscode', 'wrongPasscodeLength', 'diskFull'];

interface PasscodeStepProps {
  sharePackage: SharePackage;
  onImported: (shareId: string) => void;
  /** The package cannot be imported with any passcode. */
  onRefused: (error: unknown) => void;
  onBack: () => void;
}

export function PasscodeStep({
  sharePackage,
  onImported,
  onRefused,
  onBack,
}: PasscodeStepProps): ReactNode {
  const locale = useLocale();
  const nowMs = useNow();
  const session = useSession();
  const [passcode, setPasscode] = useState('');
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<string>();
  const isImporting = fraction !== null;

  async function submitPasscode(): Promise<void> {
    if (isImporting) return;
    setError(undefined);
    setFraction(0);
    try {
      const { id } = await importShare(session, sharePackage, passcode, (count, totalCount) =>
        setFraction(count / totalCount),
      );
      onImported(id);
    } catch (failure) {
      setFraction(null);
      const canRetry = RETRYABLE_CODES.some((code) => hasErrorCode(failure, code));
      if (canRetry) setError(describeShareError(failure));
      else onRefused(failure);
    }
  }

  return (
    <FlowScreen
      onBack={onBack}
      title="Enter the passcode"
      message="Ask the sender for it. It’s on their Share screen."
      footer={
        <Button
          label="Open share"
          isLoading={isImporting}
          isDisabled={passcode.trim() === ''}
          onPress={submitPasscode}
        />
      }
    >
      <TextField
        label="Passcode"
        placeholder="XXXX XXXX XXXX"
        isOutlined
        isMono
        autoFocus
        autoCapitalize="characters"
        returnKeyType="go"
        value={passcode}
        onChangeText={(text) => {
          setPasscode(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void submitPasscode()}
        error={error}
        hint={`Access ends: ${formatDayAndTime(sharePackage.header.expiresAt, nowMs, locale)}`}
      />
      {fraction ? (
        <TaskProgressBar fraction={fraction} accessibilityLabel="Checking the files" />
      ) : null}
    </FlowScreen>
  );
}
