import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { useAppNavigation } from '../../../state/navigation';
import { GeneratorControls } from './GeneratorControls';
import { usePasswordGenerator } from './usePasswordGenerator';

export function PasswordGeneratorScreen(): ReactNode {
  const navigation = useAppNavigation();
  const generator = usePasswordGenerator();
  return (
    <DetailScreen
      title="Password generator"
      subtitle="Made on this device, and kept only if you save it in a record"
      onBack={() => navigation.goBack()}
      footer={<Button label="Copy password" onPress={generator.copyPassword} />}
    >
      <GeneratorControls generator={generator} />
    </DetailScreen>
  );
}
