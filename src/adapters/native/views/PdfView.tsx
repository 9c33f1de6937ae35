import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { FileViewProps } from '../../../core/services/nativeViewProps';
import { getAbsolutePath, getFileUri } from '../sandboxPaths';

export function PdfView({ path, accessibilityLabel, onError }: FileViewProps): ReactElement {
  // The library parses source as a URL on iOS and as an undecoded path on Android.
  const source = Platform.OS === 'ios' ? getFileUri(path) : getAbsolutePath(path);
  return (
    <View style={StyleSheet.absoluteFill} accessibilityLabel={accessibilityLabel}>
      <PdfRendererView source={source} style={styles.pages} onError={onError} />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: 'transparent' },
});
