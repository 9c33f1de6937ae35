import { textRecognizer } from './textRecognizer';
import { setUpFakeDisk, writeDiskFile } from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));

// The fake returns the lines of a text file, and loads only where ML Kit is linked.
jest.mock('@react-native-ml-kit/text-recognition', () => {
  expect(jest.requireActual('react-native').Platform.OS).toBe('android');
  return {
    async recognize(uri) {
      const path = jest.requireActual('node:url').fileURLToPath(uri);
      const lines = jest.requireActual('node:fs').readFileSync(path, 'utf8').split('\n');
      return { blocks: lines.map((text) => ({ lines: [{ text }] })) };
    },
  };
});
setUpFakeDisk();

test("reads an image whose name needs encoding, with the platform's engine", async () => {
  writeDiskFile('Caches/cache/My card.jpg', 'first\nsecond');
  expect(await textRecognizer.recognizeLines('cache/My card.jpg')).toEqual(['first', 'second']);
});
