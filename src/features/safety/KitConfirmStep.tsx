import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useHaptics } from '../../components/componentContext';
import { describeError, type MessagesByCode } from '../../components/describeError';
import { RecoveryCodeInput } from '../../components/fields/RecoveryCodeInput';
import { FlowScreen } from '../../components/screens/FlowScreen';
import type { StepIndicatorProps } from '../../components/StepIndicator';
import { RECOVERY_GROUP_LENGTH } from '../../core/crypto/recoveryCode';
import { confirmKit, type PendingKit } from '../../core/vault/emergencyKit';
import { useSession } from '../../state/hooks';

const MESSAGES: MessagesByCode = {
  kitGroupMismatch: ({ groupNumber }) =>
    `Group ${groupNumber} doesn’t match. Check it against the kit.`,
};

interface KitConfirmStepProps {
  kit: PendingKit;
  step?: StepIndicatorProps;
  onBack: () => void;
  onConfirmed: () => void;
}

export function KitConfirmStep({ kit, step, onBack, onConfirmed }: KitConfirmStepProps): ReactNode {
  const session = useSession();
  const haptics = useHaptics();
  const [groups, setGroups] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [firstIndex, secondIndex] = kit.checkGroupIndexes;
  const typedGroups: [string, string] = [groups[firstIndex] ?? '', groups[secondIndex] ?? ''];

  async function submitGroups(): Promise<void> {
    setIsConfirming(true);
    try {
      await confirmKit(session, typedGroups);
      haptics.playFeedback('success');
      onConfirmed();
    } catch (cause) {
      setError(describeError(cause, MESSAGES));
      setIsConfirming(false);
    }
  }

  const isComplete = typedGroups.every((group) => group.length >= RECOVERY_GROUP_LENGTH);

  return (
    <FlowScreen
      step={step}
      onBack={isConfirming ? undefined : onBack}
      onSubmit={isComplete && !isConfirming ? submitGroups : undefined}
      title="Check your copy"
      message={`Type groups ${firstIndex + 1} and ${secondIndex + 1} from your kit. After this, Kinfolio can’t show the code again.`}
      footer={
        <>
          <Button
            label="Confirm"
            isLoading={isConfirming}
            isDisabled={!isComplete}
            onPress={submitGroups}
          />
          <Button
            label="Show the code again"
            variant="text"
            isDisabled={isConfirming}
            onPress={onBack}
          />
        </>
      }
    >
      <RecoveryCodeInput
        groups={groups}
        groupIndexes={kit.checkGroupIndexes}
        error={error}
        autoFocus
        onChange={(nextGroups) => {
          setGroups(nextGroups);
          setError(undefined);
        }}
      />
    </FlowScreen>
  );
}
