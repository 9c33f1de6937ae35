import { renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { readDiskFileAt, setUpFakeDisk, writeDiskFile } from '../testing/fakeExpoFileSystem';
import { PASSWORD_PROTECTED_PDF } from '../testing/fakeSystemModule';
import { PdfView } from './PdfView';

jest.mock('expo-file-system', () => jest.requireActual('../testing/fakeExpoFileSystem'));
jest.mock('../systemModule', () => jest.requireActual('../testing/fakeSystemModule'));
jest.mock('react-native-pdf-renderer', () => () => null);
setUpFakeDisk();

async function renderPdf(contents: string) {
  writeDiskFile('Caches/cache/Tax 100%.pdf', contents);
  const onError = jest.fn();
  await renderAsync(<PdfView path="cache/Tax 100%.pdf" accessibilityLabel="" onError={onError} />);
  return { onError, renderer: screen.UNSAFE_queryByType(PdfRendererView) };
}

test('passes a URI on iOS and a path on Android', async () => {
  const { source } = (await renderPdf('pages')).renderer.props;
  expect(source.startsWith('file://')).toBe(Platform.OS === 'ios');
  expect(readDiskFileAt(source)).toBe('pages');
});

test('on Android, reports a password-protected file without passing it to the library', async () => {
  const { onError, renderer } = await renderPdf(PASSWORD_PROTECTED_PDF);
  const isAndroid = Platform.OS === 'android';
  expect(renderer === null).toBe(isAndroid);
  expect(onError).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
