import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { FieldFrame } from '../fields/FieldFrame';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useErrorToast } from '../toast/useErrorToast';
import { useToast } from '../toast/useToast';
import type { DisplayField } from '../../core/records/listRecordFields';
import { RevealButton } from './RevealButton';
import { useCopyWithToast, type CopyText } from './useCopyWithToast';

export interface FieldActions {
  /** The result of `useSecretAccess`. */
  access: {
    revealedKeys: readonly string[];
    toggleSecret: (key: string) => Promise<void>;
    requestAccess: (reason: string) => Promise<boolean>;
    copyText: CopyText;
  };
  /** Resolves false when no app handles `url`. */
  onOpenUrl: (url: string) => Promise<boolean>;
}

function getLinkButton(url: string): { icon: LucideIcon; verb: string } {
  if (url.startsWith('tel:')) return { icon: Phone, verb: 'Call' };
  if (url.startsWith('mailto:')) return { icon: Mail, verb: 'Write to' };
  return { icon: ExternalLink, verb: 'Open' };
}

export function RecordFieldRow({
  field,
  access,
  onOpenUrl,
}: FieldActions & { field: DisplayField }): ReactNode {
  const { key, label, text, maskedText, clipboardText, linkUrl, isMono } = field;
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const copyWithToast = useCopyWithToast(access.copyText);
  const isSecret = maskedText !== undefined;
  const isMasked = isSecret && !access.revealedKeys.includes(key);
  const linkButton = linkUrl ? getLinkButton(linkUrl) : null;

  async function copyValue(): Promise<void> {
    if (isSecret && !(await access.requestAccess('copy hidden details'))) return;
    await copyWithToast(label, clipboardText ?? text, { isSecret });
  }

  async function openLink(): Promise<void> {
    if (!linkUrl || (await onOpenUrl(linkUrl).catch(() => false))) return;
    showToast({ message: 'No app on this device opens that. Copy it instead.', tone: 'danger' });
  }

  const toggleSecret = (): Promise<void> => access.toggleSecret(key);
  const isPressable = isSecret || linkButton !== null;
  const handlePress = isSecret ? toggleSecret : openLink;

  const buttons = Boolean(clipboardText) && (
    <>
      {isSecret && (
        <RevealButton fieldLabel={label} isRevealed={!isMasked} onPress={toggleSecret} />
      )}
      {linkButton && (
        <IconButton
          variant="plain"
          icon={linkButton.icon}
          label={`${linkButton.verb} ${text}`}
          onPress={openLink}
        />
      )}
      <IconButton variant="plain" icon={Copy} label={`Copy ${label}`} onPress={copyValue} />
    </>
  );

  return (
    <FieldFrame
      label={label}
      onPressBackground={isPressable ? () => void handlePress().catch(showError) : undefined}
      trailing={!isLargeText && buttons}
    >
      <Text
        variant={isMono ? 'mono' : 'body'}
        color={linkButton ? 'brand' : 'text'}
        selectable={!isPressable}
        aria-label={isMasked ? maskedText.replace(/^[• ]+/, 'Hidden ').trim() : undefined}
      >
        {isMasked ? maskedText : text}
      </Text>
      {isLargeText && buttons && <View style={styles.stackedButtons}>{buttons}</View>}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stackedButtons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
}));
