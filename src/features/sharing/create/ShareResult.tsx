import FileLock from 'lucide-react-native/icons/file-lock';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useLocale } from '../../../components/componentContext';
import { EmptyState } from '../../../components/EmptyState';
import { ValueField } from '../../../components/fields/ValueField';
import { Icon } from '../../../components/Icon';
import { QrCode } from '../../../components/QrCode';
import { FormScreen } from '../../../components/screens/FormScreen';
import { Text } from '../../../components/Text';
import { sendShareFile, type CreatedShare } from '../../../core/sharing/createShare';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useNow } from '../../../state/useNow';
import { createStyles } from '../../../theme/createStyles';
import { useLayout } from '../../../theme/useLayout';
import { FILE_NOTE, formatDayAndTime, formatDuration } from '../describeShares';
import { Note } from '../Note';
import { PasscodeField } from '../PasscodeField';

const QR_CODE_SIZE = 358;

/** The QR code is hidden while the passcode shows, so that no one photograph holds both. */
function ShareQrCode({ text, isHidden }: { text: string; isHidden: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
        {/* A screen has no damage to correct, and level L gives the largest modules. */}
        <QrCode
          text={text}
          size={QR_CODE_SIZE}
          errorCorrectionLevel="L"
          accessibilityLabel="Share QR code"
        />
      </View>
      {isHidden && (
        <View style={styles.cover}>
          <Icon icon={QrCodeIcon} size={40} color="textMuted" />
          <Text color="textBody" isCentered>
            Hide the passcode to show the QR code.
          </Text>
        </View>
      )}
    </View>
  );
}

interface ShareResultProps {
  createdShare: CreatedShare;
  onClose: () => void;
}

export function ShareResult({ createdShare, onClose }: ShareResultProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { isTextCramped } = useLayout();
  const nowMs = useNow();
  const session = useSession();
  const [isPasscodeRevealed, setIsPasscodeRevealed] = useState(false);
  const { share, qrText } = createdShare;

  return (
    <FormScreen
      title={`Share ${formatCount(share.records.length, 'record')}`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={qrText ? 'Send as a file instead' : 'Send the file'}
            icon={FileLock}
            variant={qrText ? 'tonal' : 'filled'}
            onPress={() => sendShareFile(session, createdShare)}
          />
          <Note isCentered text={FILE_NOTE} />
        </>
      }
    >
      {qrText ? (
        <>
          <ShareQrCode text={qrText} isHidden={isPasscodeRevealed} />
          <Text color="textBody" isCentered style={styles.instruction}>
            {isPasscodeRevealed
              ? 'Tell them the passcode once they have scanned the code on the other device.'
              : 'Scan this in Kinfolio on the other device, then tell them the passcode.'}
          </Text>
        </>
      ) : (
        <EmptyState
          icon={FileLock}
          tone="brand"
          title={`The file for ${share.recipientLabel} is ready`}
          message="Send the file, then give them the passcode another way, such as by phone."
        />
      )}
      <Card>
        <PasscodeField
          passcode={share.passcode}
          isRevealed={isPasscodeRevealed}
          onToggle={() => setIsPasscodeRevealed(!isPasscodeRevealed)}
        />
        <ValueField
          label="Access ends"
          value={formatDayAndTime(share.expiresAt, nowMs, locale)}
          trailing={
            !isTextCramped && <Badge label={formatDuration(share.expiresAt - share.createdAt)} />
          }
        />
      </Card>
    </FormScreen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: { alignSelf: 'center' },
  hidden: { opacity: 0 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: 24,
    backgroundColor: colors.surfaceVariant,
  },
  instruction: { paddingHorizontal: spacing.xl },
}));
