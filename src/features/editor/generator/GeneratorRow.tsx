import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useAppNavigation } from '../../../state/navigation';

export function GeneratorRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      title="Password generator"
      subtitle="Make a strong, random password"
      leading={<IconTile icon={KeyRound} accent="gray" />}
      hasChevron
      onPress={() => navigation.navigate('PasswordGenerator')}
    />
  );
}
