import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { TaskProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet, type Option } from '../../../components/sheets/OptionSheet';
import type { Attachment } from '../../../core/records/record';
import { createStyles } from '../../../theme/createStyles';
import { RemovableAttachmentRow } from './RemovableAttachmentRow';
import { describeOriginal } from './originalFiles';
import type { Attachments } from './useAttachments';

const SOURCE_OPTIONS: Option<'pickDocument' | 'pickPhoto' | 'camera'>[] = [
  {
    value: 'pickDocument',
    label: 'Choose a file',
    leading: <IconTile icon={FileText} accent="blue" />,
  },
  {
    value: 'pickPhoto',
    label: 'Choose a photo',
    leading: <IconTile icon={Images} accent="purple" />,
  },
  { value: 'camera', label: 'Take a photo', leading: <IconTile icon={Camera} accent="teal" /> },
];

interface AttachBarProps {
  attachments: Attachments;
  /** The files added in this editor. */
  files: Attachment[];
  /** Without it there is no Scan button. */
  onScan?: () => void;
  onOpenCamera: () => void;
}

export function AttachBar({ attachments, files, onScan, onOpenCamera }: AttachBarProps): ReactNode {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { progress, error, originals } = attachments;
  const undecided = originals.find(({ choice }) => choice === 'undecided');
  const buttonProps = {
    variant: 'tonal',
    isCompact: true,
    isDisabled: progress !== null,
    style: styles.button,
  } as const;

  function getNote({ id }: Attachment): string | undefined {
    const original = originals.find(({ attachment }) => attachment.id === id);
    return original && describeOriginal(original);
  }

  return (
    <>
      <View style={styles.buttons}>
        {onScan && <Button {...buttonProps} label="Scan" icon={ScanLine} onPress={onScan} />}
        <Button
          {...buttonProps}
          label="Attach"
          icon={Paperclip}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {error ? <Banner tone="danger" title="Not attached." message={error} /> : null}
      {(files.length > 0 || progress) && (
        <Card>
          {files.map((file) => (
            <RemovableAttachmentRow
              key={file.id}
              attachment={file}
              note={getNote(file)}
              onRemove={() => attachments.removeAttachment(file.id)}
            />
          ))}
          {progress && (
            <Row
              leading={<IconTile icon={Lock} />}
              title={progress.name}
              subtitle="Encrypting…"
              maxLineCount={1}
            >
              <TaskProgressBar fraction={progress.fraction} accessibilityLabel="Encrypting" />
            </Row>
          )}
        </Card>
      )}
      <OptionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Attach"
        message="Files of up to 100 MB are encrypted and kept in your vault."
        options={SOURCE_OPTIONS}
        onSelect={(source) => (source === 'camera' ? onOpenCamera() : attachments.pickFile(source))}
      />
      <ConfirmSheet
        isOpen={undecided !== undefined}
        onClose={() => undecided && attachments.setOriginalChoice(undecided, 'keep')}
        title="Delete the original?"
        message={`An encrypted copy of ${undecided?.attachment.name} is attached. The original isn’t encrypted, and Kinfolio can delete it once you save this record.`}
        confirmLabel="Delete after saving"
        cancelLabel="Keep original"
        onConfirm={() => undecided && attachments.setOriginalChoice(undecided, 'delete')}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
}));
