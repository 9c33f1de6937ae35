import Copy from 'lucide-react-native/icons/copy';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { QrCode } from '../../components/QrCode';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { SECOND_MS } from '../../core/durations';
import type { PairingDevice } from '../../core/sync/pairingLink';
import { PairingOffer } from '../../core/sync/PairingOffer';
import { useCopyText } from '../../state/useCopyText';
import { useNow } from '../../state/useNow';
import { useTheme } from '../../theme/ThemeProvider';
import type { CodeStepProps } from './codeStep';

const MAX_CODE_SIZE = 316;
/** Keeps the whole code above the buttons on a short screen. */
const CODE_HEIGHT_FRACTION = 0.38;

function Countdown({ expiresAt }: { expiresAt: number }): ReactNode {
  const secondCount = Math.max(0, Math.ceil((expiresAt - useNow(SECOND_MS)) / SECOND_MS));
  const time = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
  return (
    <Text variant="secondary" color="textMuted" isCentered isTabular>
      Works once, for the next {time}
    </Text>
  );
}

function usePairingOffer(
  device: PairingDevice,
  { onLink, onError }: Pick<CodeStepProps, 'onLink' | 'onError'>,
): PairingOffer | null {
  const [offer, setOffer] = useState<PairingOffer | null>(null);
  const reportLink = useEffectEvent(onLink);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const opening = PairingOffer.open(device);
    async function waitForLink(): Promise<void> {
      const openedOffer = await opening;
      if (!isMounted) return;
      setOffer(openedOffer);
      reportLink(await openedOffer.link);
    }
    waitForLink().catch((error: unknown) => isMounted && reportError(error));
    return () => {
      isMounted = false;
      // waitForLink reports a failure to open.
      opening.then((openedOffer) => openedOffer.close()).catch(() => undefined);
    };
  }, [device]);
  return offer;
}

export function ShowCodeStep({ device, onSwitch, onBack, ...handlers }: CodeStepProps): ReactNode {
  const { colors } = useTheme();
  const { showToast } = useToast();
  const codeSize = Math.min(MAX_CODE_SIZE, useWindowDimensions().height * CODE_HEIGHT_FRACTION);
  const copyText = useCopyText();
  const offer = usePairingOffer(device, handlers);

  async function copyCode(): Promise<void> {
    if (!offer) return;
    await copyText(offer.codeText, { isSecret: true });
    showToast({ message: 'Code copied. Paste it into Kinfolio on the other device.' });
  }

  return (
    <FlowScreen
      title="Scan this code"
      message={
        device.session
          ? 'On the new device, open Kinfolio and choose “Join my family’s vault”.'
          : 'On the device that has the vault, open Safety, then Sync, then Pair new.'
      }
      onBack={onBack}
      footer={
        <>
          <Button label="Scan a code instead" icon={ScanLine} variant="tonal" onPress={onSwitch} />
          <Button
            label="Copy as text"
            icon={Copy}
            variant="text"
            isDisabled={!offer}
            onPress={copyCode}
          />
        </>
      }
    >
      {offer ? (
        <>
          <QrCode size={codeSize} text={offer.codeText} accessibilityLabel="Pairing QR code" />
          <Countdown expiresAt={offer.expiresAt} />
        </>
      ) : (
        <ActivityIndicator
          aria-label="Making a code"
          color={colors.brand}
          style={{ height: codeSize }}
        />
      )}
    </FlowScreen>
  );
}
