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
      style={styles.oversampled}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  // The library decodes at the layout size, which blurs text on zooming, so the layout is doubled.
  // Without downscaling, a 50-megapixel photo would exceed Android's bitmap limit.
  oversampled: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
