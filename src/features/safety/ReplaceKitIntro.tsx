import Archive from 'lucide-react-native/icons/archive';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeError } from '../../components/describeError';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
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
      <Card>
        <Row
          title="Print a new kit"
          isTitleStrong
          subtitle="It has a new id and a new code."
          leading={<IconTile icon={Printer} accent="indigo" />}
        />
        <Row
          title="Check your copy"
          isTitleStrong
          subtitle={`Kit ${getCurrentKitId(session.vault)} keeps working until you do.`}
          leading={<IconTile icon={ShieldCheck} accent="teal" />}
        />
        <Row
          title="Retire the old kit"
          isTitleStrong
          subtitle="It opens older backups until you delete them."
          leading={<IconTile icon={Archive} accent="rose" />}
        />
      </Card>
    </FlowScreen>
  );
}
