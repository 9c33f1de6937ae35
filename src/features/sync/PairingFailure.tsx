import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useServices } from '../../state/hooks';
import { describeFailure } from './syncText';

const ICONS_BY_CODE: Record<string, LucideIcon> = {
  unreachable: WifiOff,
  networkNotLocal: WifiOff,
  localNetworkDenied: WifiOff,
  codeExpired: TimerOff,
};

interface PairingFailureProps {
  code: string;
  retryLabel: string;
  onRetry: () => void;
  onBack: () => void;
}

export function PairingFailure({
  code,
  retryLabel,
  onRetry,
  onBack,
}: PairingFailureProps): ReactNode {
  const { device } = useServices();
  const needsSettings = code === 'localNetworkDenied';
  return (
    <FlowScreen
      {...describeFailure(code, 'Pairing didn’t finish')}
      status={{ icon: ICONS_BY_CODE[code] ?? TriangleAlert, tone: 'warning' }}
      onBack={onBack}
      footer={
        <>
          {needsSettings && (
            <Button label="Open Settings" onPress={() => device.openSystemSettings()} />
          )}
          <Button
            label={retryLabel}
            variant={needsSettings ? 'text' : 'filled'}
            onPress={onRetry}
          />
        </>
      }
    />
  );
}
