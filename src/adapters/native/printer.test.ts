import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import { printer } from './printer';
import { createNativeError } from './testing/createNativeError';
import { listDiskFiles, setUpFakeDisk, writeDiskFile } from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'IN' }] }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
setUpFakeDisk();

const appStateListeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

test('prints on A4 outside the countries that use Letter', async () => {
  const printing = printer.printHtml('<p>Kit</p>');
  await jest.runAllTimersAsync();
  expect(await printing).toBe(true);
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Kit</p>', width: 595, height: 842 });
});

test('on Android, printing lasts until the app returns from the dialog', async () => {
  const onResolved = jest.fn();
  const printing = printer.printHtml('').then(onResolved);
  await jest.advanceTimersByTimeAsync(100);
  setAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onResolved).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  setAppState('active');
  await printing;
});

test('resolves false when the print sheet is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));
  expect(await printer.printHtml('')).toBe(false);
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createNativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('leaves one copy of a rendered PDF, under the given name', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: writeDiskFile('Caches/Print/1.pdf', 'pdf') });
  const file = await printer.renderPdf('', 'Family report.pdf');
  expect(file.path).toMatch(/\/Family report\.pdf$/);
  expect(listDiskFiles()).toEqual([`Caches/${file.path}`]);
});

test('rejects when rendering resolves with an exception object', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ name: 'PdfSavingException' });
  await expect(printer.renderPdf('', 'Report.pdf')).rejects.toThrow('without a uri');
});
