import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FileViewProps } from '../../../core/services/nativeViewProps';
import { getFileUri } from '../sandboxPaths';

export function ImageView({ path, accessibilityLabel, onError }: FileViewProps): ReactElement {
  return (
    <Image
      source={{ uri: getFileUri(path) }}
      // The default policy writes a plaintext copy to the library's disk cache.
      cachePolicy="none"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onError={() => onError()}
    />
  );
}
