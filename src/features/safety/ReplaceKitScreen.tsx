import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import {
  cancelKitReplacement,
  getCurrentKitId,
  type PendingKit,
} from '../../core/vault/emergencyKit';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { KitFlow } from './KitFlow';
import { OldKitSection } from './OldKitSection';
import { ReplaceKitIntro } from './ReplaceKitIntro';

type Stage = { name: 'intro' } | { name: 'code'; kit: PendingKit } | { name: 'replaced' };

function KitReplaced({ kitId }: { kitId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FlowScreen
      status={{ icon: ShieldCheck, tone: 'success' }}
      title={`Kit ${kitId} is your kit now`}
      message="From now on, only the new code opens this vault and its new backups."
      footer={
        <>
          <Button label="Test the new kit" onPress={() => navigation.replace('TestRecovery')} />
          <Button label="Done" variant="text" onPress={navigation.goBack} />
        </>
      }
    >
      <OldKitSection isAlwaysShown />
    </FlowScreen>
  );
}

export function ReplaceKitScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<Stage>({ name: 'intro' });
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const currentKitId = getCurrentKitId(session.vault);
  const openCancelSheet = (): void => setIsCancelSheetOpen(true);

  async function cancelReplacement(): Promise<void> {
    await cancelKitReplacement(session);
    navigation.goBack();
  }

  if (stage.name === 'replaced') return <KitReplaced kitId={currentKitId} />;
  return (
    <>
      {stage.name === 'intro' ? (
        <ReplaceKitIntro
          onBegin={(kit) => setStage({ name: 'code', kit })}
          onCancelReplacement={openCancelSheet}
        />
      ) : (
        <KitFlow
          kit={stage.kit}
          title="Your new Emergency Kit"
          message={`This code replaces kit ${currentKitId} once you have checked your copy.`}
          onBack={openCancelSheet}
          onFinish={() => setStage({ name: 'replaced' })}
        />
      )}
      <ConfirmTaskSheet
        isOpen={isCancelSheetOpen}
        onClose={() => setIsCancelSheetOpen(false)}
        title="Discard the new code?"
        message={`Kit ${currentKitId} stays valid. If you printed the new page, destroy it: it will never work.`}
        confirmLabel="Discard the new code"
        cancelLabel="Keep going"
        isDestructive
        runTask={cancelReplacement}
      />
    </>
  );
}
