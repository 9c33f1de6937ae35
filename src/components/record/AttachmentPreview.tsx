import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type { Attachment } from '../../core/records/record';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { AsyncContent, type Query } from '../AsyncContent';
import { useNativeViews } from '../componentContext';
import { EmptyState } from '../EmptyState';
import type { Action } from '../Touchable';
import { ZoomableView } from './ZoomableView';

export function getPreviewType({ mimeType }: Attachment): 'image' | 'pdf' | 'none' {
  if (mimeType === 'application/pdf') return 'pdf';
  return mimeType.startsWith('image/') ? 'image' : 'none';
}

export function NoPreview({ action }: { action?: Action }): ReactNode {
  return (
    <EmptyState
      icon={FileQuestionMark}
      title="Kinfolio can’t show this file"
      message="It shows photos, and PDFs that have no password. Other files need another app."
      action={action}
    />
  );
}

interface AttachmentPreviewProps {
  /** An image or a PDF. */
  attachment: Attachment;
  /** The result of `useDecryptedFile`. */
  pathQuery: Query<string>;
}

/** Fills a template that has `isScrollable={false}`, so its failure states scroll by themselves. */
export function AttachmentPreview({ attachment, pathQuery }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfView, ImageView } = useNativeViews();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <ScrollView>
        <NoPreview />
      </ScrollView>
    );

  function renderFile(path: string): ReactNode {
    const props = { path, accessibilityLabel: attachment.name, onError: () => setHasFailed(true) };
    if (getPreviewType(attachment) === 'pdf') return <PdfView {...props} />;
    return (
      <ZoomableView>
        <ImageView {...props} />
      </ZoomableView>
    );
  }

  const loading = (
    <View style={styles.frame}>
      <ActivityIndicator aria-label="Opening the file" color={colors.textMuted} />
    </View>
  );
  const content = (
    <AsyncContent query={pathQuery} errorTitle="This file didn’t open" loading={loading}>
      {(path) => <View style={styles.frame}>{renderFile(path)}</View>}
    </AsyncContent>
  );
  return pathQuery.error ? <ScrollView>{content}</ScrollView> : content;
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
