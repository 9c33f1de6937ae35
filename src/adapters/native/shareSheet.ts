import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../../core/services/shareSheet';
import { getFileUri } from './sandboxPaths';

export const shareSheet: ShareSheet = {
  shareFile: (path, mimeType) => shareAsync(getFileUri(path), { mimeType }),
};
