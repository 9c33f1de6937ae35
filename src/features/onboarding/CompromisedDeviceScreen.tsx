import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useServices } from '../../state/hooks';

export function CompromisedDeviceScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const { device } = useServices();
  const [requiresManualQuit, setRequiresManualQuit] = useState(false);

  return (
    <FlowScreen
      status={{ icon: ShieldAlert, tone: 'warning' }}
      title="This device isn’t safe for a vault"
      message="It looks rooted or jailbroken, so other apps could read what Kinfolio shows."
      footer={
        <>
          <Button label="Quit" onPress={() => setRequiresManualQuit(!device.quitApp())} />
          <Button label="Continue read-only" variant="text" onPress={onContinue} />
        </>
      }
    >
      <Card>
        <Row
          isTitleStrong
          leading={<IconTile icon={Eye} accent="teal" />}
          title="You can still look"
          subtitle="Restore a backup, read it and back it up."
        />
        <Row
          isTitleStrong
          leading={<IconTile icon={Ban} />}
          title="You can’t make changes"
          subtitle="No new vault, no edits and no sync."
        />
      </Card>
      {requiresManualQuit && (
        <Banner tone="brand" message="Go to your Home Screen to leave. Nothing has been stored." />
      )}
    </FlowScreen>
  );
}
