import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useServices } from '../../state/hooks';

const READ_ONLY_FACTS = [
  {
    icon: Eye,
    accent: 'teal',
    title: 'You can still look',
    subtitle: 'Restore a backup, read it and back it up.',
  },
  { icon: Ban, title: 'You can’t make changes', subtitle: 'No new vault, no edits and no sync.' },
] as const;

export function CompromisedDeviceScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const { device } = useServices();
  const [requiresManualQuit, setRequiresManualQuit] = useState(false);

  return (
    <FlowScreen
      status={{ icon: ShieldAlert, tone: 'warning' }}
      title="This device isn’t safe"
      message="It looks rooted or jailbroken, so other apps could read what Kinfolio shows."
      footer={
        <>
          {requiresManualQuit && (
            <Banner
              tone="brand"
              message="Go to your Home Screen to leave. Nothing has been stored."
            />
          )}
          <Button label="Quit" onPress={() => setRequiresManualQuit(!device.quitApp())} />
          <Button label="Continue read-only" variant="text" onPress={onContinue} />
        </>
      }
    >
      <BenefitList benefits={READ_ONLY_FACTS} />
    </FlowScreen>
  );
}
