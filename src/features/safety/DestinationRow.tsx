import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../state/navigation';

const DESTINATIONS = {
  EmergencyKit: {
    icon: LifeBuoy,
    accent: 'rose',
    title: 'Emergency Kit',
    subtitle: 'Test or replace your recovery code',
  },
  FamilySummary: {
    icon: ScrollText,
    accent: 'purple',
    title: 'Family summary',
    subtitle: 'Who to call, what to claim and stop',
  },
  PasswordGenerator: {
    icon: KeyRound,
    accent: 'gray',
    title: 'Password generator',
    subtitle: 'Make a strong, random password',
  },
} as const;

/** A row with fixed text. Rows that show a feature's state come from the `SafetyRow` slot. */
export function DestinationRow({ routeName }: { routeName: keyof typeof DESTINATIONS }): ReactNode {
  const navigation = useAppNavigation();
  const { icon, accent, ...text } = DESTINATIONS[routeName];
  return (
    <Row
      {...text}
      leading={<IconTile icon={icon} accent={accent} />}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
