import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';

export function PairingFacts(): ReactNode {
  return (
    <Card>
      <Row
        title="Use the same Wi-Fi"
        subtitle="The devices talk directly, encrypted."
        leading={<IconTile icon={Wifi} accent="teal" />}
      />
      <Row
        title="Each holds a complete copy"
        subtitle="Every profile, ready for an emergency."
        leading={<IconTile icon={Layers} accent="indigo" />}
      />
      <Row
        title="Each has its own PIN"
        subtitle="Profile PINs stay the same on all of them."
        leading={<IconTile icon={KeyRound} accent="rose" />}
      />
    </Card>
  );
}
