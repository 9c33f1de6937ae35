import Eye from 'lucide-react-native/icons/eye';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RecoveryCodeGrid } from '../../components/RecoveryCodeGrid';
import { FlowScreen } from '../../components/screens/FlowScreen';
import type { StepIndicatorProps } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { printKit } from '../../core/kit/printKit';
import type { PendingKit } from '../../core/vault/emergencyKit';
import { useVault } from '../../state/hooks';

export interface KitCodeStepProps {
  kit: PendingKit;
  title: string;
  message: string;
  step?: StepIndicatorProps;
  onBack?: () => void;
  onSaved: () => void;
}

export function KitCodeStep({ kit, onSaved, ...flowProps }: KitCodeStepProps): ReactNode {
  const vault = useVault();
  const [hasPrintFailed, setHasPrintFailed] = useState(false);

  async function submitPrintJob(): Promise<void> {
    setHasPrintFailed(false);
    try {
      if (await printKit(vault, kit)) onSaved();
    } catch {
      setHasPrintFailed(true);
    }
  }

  return (
    <FlowScreen
      {...flowProps}
      footer={
        <>
          <Button label="Print the kit" icon={Printer} onPress={submitPrintJob} />
          <Button label="I’ve written it down" variant="text" onPress={onSaved} />
        </>
      }
    >
      {hasPrintFailed && (
        <Banner
          tone="danger"
          title="The kit wasn’t printed."
          message="Try again, or write the code down."
        />
      )}
      <RecoveryCodeGrid code={kit.code} />
      <Banner
        tone="warning"
        icon={Eye}
        title="You will see it only once."
        message="Anyone who has it can open your vault, so keep it safe."
      />
      <Text variant="secondary" color="textMuted" isCentered>
        Copying it by hand? Write “Kinfolio kit {kit.kitId}” above it.
      </Text>
    </FlowScreen>
  );
}
