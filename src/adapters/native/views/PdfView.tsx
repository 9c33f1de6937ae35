import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { FileViewProps } from '../../../core/services/nativeViewProps';
import { getAbsolutePath, getFileUri } from '../sandboxPaths';
import { systemModule } from '../systemModule';

function PdfPages({ path, accessibilityLabel, onError }: FileViewProps): ReactElement {
  // The library parses source as a URL on iOS and as an undecoded path on Android.
  const source = Platform.OS === 'ios' ? getFileUri(path) : getAbsolutePath(path);
  return (
    <View style={StyleSheet.absoluteFill} accessibilityLabel={accessibilityLabel}>
      <PdfRendererView source={source} style={styles.pages} onError={onError} />
    </View>
  );
}

/** On Android, a password-protected file throws an exception that the library does not catch. */
function ValidatedPdfPages(props: FileViewProps): ReactElement | null {
  const { path, onError } = props;
  const [validPath, setValidPath] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCancelled = false;
    systemModule.validatePdf(getAbsolutePath(path)).then(
      () => !isCancelled && setValidPath(path),
      () => !isCancelled && reportError(),
    );
    return () => {
      isCancelled = true;
    };
  }, [path]);

  return validPath === path ? <PdfPages {...props} /> : null;
}

export const PdfView = Platform.OS === 'android' ? ValidatedPdfPages : PdfPages;

const styles = StyleSheet.create({
  pages: { backgroundColor: 'transparent' },
});
