import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Attachment } from '../../core/records/record';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { AsyncContent, type Query } from '../AsyncContent';
import { useNativeViews } from '../componentContext';
import { EmptyState } from '../EmptyState';

export function getPreviewType({ mimeType }: Attachment): 'image' | 'pdf' | 'none' {
  if (mimeType === 'application/pdf') return 'pdf';
  return mimeType.startsWith('image/') ? 'image' : 'none';
}

export function NoPreview(): ReactNode {
  return (
    <EmptyState
      icon={FileQuestionMark}
      title="Kinfolio can’t show this file"
      message="It shows photos and PDFs without a password. Other files open in another app, from a saved copy."
    />
  );
}

interface AttachmentPreviewProps {
  /** An image or a PDF. */
  attachment: Attachment;
  /** The result of `useDecryptedFile`. */
  pathQuery: Query<string>;
}

/** Fills a template that has `isScrollable={false}`. */
export function AttachmentPreview({ attachment, pathQuery }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfView, ImageView } = useNativeViews();
  const [hasFailed, setHasFailed] = useState(false);
  const FileView = getPreviewType(attachment) === 'pdf' ? PdfView : ImageView;
  if (hasFailed) return <NoPreview />;

  const loading = (
    <View style={styles.frame}>
      <ActivityIndicator aria-label="Opening the file" color={colors.textMuted} />
    </View>
  );
  return (
    <AsyncContent query={pathQuery} errorTitle="This file didn’t open" loading={loading}>
      {(path) => (
        <View style={styles.frame}>
          <FileView
            path={path}
            accessibilityLabel={attachment.name}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
    </AsyncContent>
  );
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
