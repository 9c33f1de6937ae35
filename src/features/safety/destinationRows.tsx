import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../state/navigation';

export function EmergencyKitRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      title="Emergency Kit"
      subtitle="Test or replace your recovery code"
      leading={<IconTile icon={LifeBuoy} accent="rose" />}
      hasChevron
      onPress={() => navigation.navigate('EmergencyKit')}
    />
  );
}

export function FamilySummaryRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      title="Family summary"
      subtitle="Who to call, what to claim and stop"
      leading={<IconTile icon={ScrollText} accent="purple" />}
      hasChevron
      onPress={() => navigation.navigate('FamilySummary')}
    />
  );
}
