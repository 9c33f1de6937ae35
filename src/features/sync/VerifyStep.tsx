import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useKeepAwake } from '../../components/componentContext';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Text } from '../../components/Text';
import { useTitleVariant } from '../../components/useTitleVariant';
import { cancelPairing, type PairingLink } from '../../core/sync/pairingLink';
import type { SyncProgress, SyncProgressListener } from '../../core/sync/syncProgress';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { DeviceIcon } from './DeviceIcon';
import { SyncProgressBar } from './SyncProgressBar';
import { describeProgress } from './syncText';

export interface VerifyStepProps {
  link: PairingLink;
  /** Runs after the owner confirms, or at once on a device that waits for the owner. */
  finishPairing: (link: PairingLink, onProgress: SyncProgressListener) => Promise<void>;
  onError: (error: unknown) => void;
  onMismatch: () => void;
  onCancel: () => void;
}

function VerificationDigits({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const variant = useTitleVariant('display');
  return (
    <Card isPadded>
      <Text
        variant={variant}
        isCentered
        isTabular
        aria-label={`Verification code ${[...code].join(' ')}`}
        style={styles.digits}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
    </Card>
  );
}

/** Shows the six digits, then the transfer. Leaving it cancels the pairing on both devices. */
export function VerifyStep({
  link,
  finishPairing,
  onError,
  onMismatch,
  onCancel,
}: VerifyStepProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTextCramped } = useLayout();
  const peerName = link.peer.deviceName;
  const [needsConfirmation, setNeedsConfirmation] = useState(
    link.endpoint.session?.isOwner === true,
  );
  const [progress, setProgress] = useState<SyncProgress | null>(null);
  const runPairing = useEffectEvent(() => finishPairing(link, setProgress));
  const reportError = useEffectEvent(onError);

  useKeepAwake();
  useEffect(() => () => void cancelPairing(link), [link]);

  useEffect(() => {
    let isCurrent = true;
    const step = needsConfirmation ? link.peerConfirmation : runPairing();
    step.catch((error: unknown) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [link, needsConfirmation]);

  // Without the picture, enlarged text leaves all six digits in view.
  const picture = !isTextCramped && <DeviceIcon name={peerName} size={72} />;
  const cancelButton = <Button label="Cancel" variant="text" onPress={onCancel} />;

  if (progress) {
    return (
      <FlowScreen
        isCentered
        picture={picture}
        title={`Syncing with ${peerName}`}
        message="Keep Kinfolio open on both devices."
        onBack={onCancel}
        footer={cancelButton}
      >
        <Card isPadded>
          <View style={styles.progress}>
            <SyncProgressBar progress={progress} />
            <Text variant="secondary" color="textMuted" isCentered isTabular>
              {describeProgress(progress)}
            </Text>
          </View>
        </Card>
      </FlowScreen>
    );
  }
  if (needsConfirmation) {
    return (
      <FlowScreen
        isCentered
        picture={picture}
        title="Do the numbers match?"
        message={`Check that ${peerName} shows the same.`}
        onBack={onCancel}
        footer={
          <>
            <Button label="They match" onPress={() => setNeedsConfirmation(false)} />
            <Button label="They don’t match" variant="text" onPress={onMismatch} />
          </>
        }
      >
        <VerificationDigits code={link.verificationCode} />
        <Text variant="secondary" color="textMuted" isCentered>
          That device gets a complete copy of the vault.{'\n'}Go on only if you can see its screen.
        </Text>
      </FlowScreen>
    );
  }
  return (
    <FlowScreen
      isCentered
      picture={picture}
      title={link.peer.vault?.isOwner ? `Confirm on ${peerName}` : `Waiting for ${peerName}`}
      message="Both devices should show these six digits."
      onBack={onCancel}
      footer={cancelButton}
    >
      <VerificationDigits code={link.verificationCode} />
      <ActivityIndicator aria-label="Waiting" color={colors.brand} style={styles.spinner} />
    </FlowScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  digits: { letterSpacing: 4, paddingVertical: spacing.lg },
  progress: { gap: spacing.md, paddingVertical: spacing.sm },
  spinner: { paddingTop: spacing.lg },
}));
