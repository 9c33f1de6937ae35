import Archive from 'lucide-react-native/icons/archive';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { readSafetyFacts } from '../../core/safety/safetyFacts';
import {
  beginKitReplacement,
  getCurrentKitId,
  type PendingKit,
} from '../../core/vault/emergencyKit';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useVaultQuery } from '../../state/vaultHooks';

interface ReplaceKitIntroProps {
  onBegin: (kit: PendingKit) => void;
  onCancelReplacement: () => void;
}

export function ReplaceKitIntro({ onBegin, onCancelReplacement }: ReplaceKitIntroProps): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingKitId = useVaultQuery(readSafetyFacts).data?.pendingKitId;
  const [error, setError] = useState<string>();
  const steps = [
    {
      icon: Printer,
      accent: 'indigo',
      title: 'Print a new kit',
      subtitle: 'It has a new code, and a new name at the top.',
    },
    {
      icon: ShieldCheck,
      accent: 'teal',
      title: 'Check your copy',
      subtitle: `Kit ${getCurrentKitId(session.vault)} keeps working until you do.`,
    },
    {
      icon: Archive,
      accent: 'rose',
      title: 'Retire the old kit',
      subtitle: 'It opens older backups until you delete them.',
    },
  ] as const;

  async function beginReplacement(): Promise<void> {
    // The code opens everything and can set a new PIN, so another enrolled finger must not do.
    if (!(await dispatch(authenticateUser('replace the recovery code', { requiresPin: true }))))
      return;
    try {
      onBegin(await beginKitReplacement(session));
    } catch (cause) {
      setError(describeError(cause));
    }
  }

  return (
    <FlowScreen
      onBack={navigation.goBack}
      title="Replace the recovery code"
      message={
        pendingKitId
          ? `You started kit ${pendingKitId}. Its code hasn’t changed, so a page that you already printed is still right.`
          : 'Do this if the kit is lost, or if someone you don’t trust may have seen it.'
      }
      footer={
        <>
          <Button
            label={pendingKitId ? 'Continue' : 'Make a new code'}
            onPress={beginReplacement}
          />
          {pendingKitId ? (
            <Button label="Keep the current kit" variant="text" onPress={onCancelReplacement} />
          ) : null}
        </>
      }
    >
      {error && <Banner tone="danger" message={error} />}
      <BenefitList benefits={steps} />
    </FlowScreen>
  );
}
