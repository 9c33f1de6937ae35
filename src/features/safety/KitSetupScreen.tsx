import { useCallback, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { readPendingKit } from '../../core/vault/emergencyKit';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useQuery } from '../../state/useQuery';
import { KitFlow } from './KitFlow';

const STEP = getOnboardingStep('kit');

export function KitSetupScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const query = useQuery(useCallback(() => readPendingKit(session), [session]));

  // Both exits reset the stack, so that going back cannot show the code again.
  const openTabs = (): void => navigation.reset({ routes: [{ name: 'Tabs' }] });
  const openBackupLocation = (): void =>
    navigation.reset({ routes: [{ name: 'BackupLocation', params: { isOnboarding: true } }] });

  if (!query.data) {
    return (
      <FlowScreen
        step={STEP}
        title="Your Emergency Kit"
        footer={!query.isLoading && <Button label="Go to Home" variant="text" onPress={openTabs} />}
      >
        <AsyncContent query={query} errorTitle="The kit couldn’t be opened">
          {() => null}
        </AsyncContent>
      </FlowScreen>
    );
  }
  return (
    <KitFlow
      kit={query.data}
      step={STEP}
      title="Your Emergency Kit"
      message="This code opens your backups if you lose this device, or if your family has to step in."
      onFinish={session.vault.isReadOnly ? openTabs : openBackupLocation}
    />
  );
}
