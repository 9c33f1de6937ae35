import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../../core/services/textRecognizer';
import { getFileUri } from './sandboxPaths';

/** ML Kit, which is linked on Android only. iOS bundles textRecognizer.ios.ts instead. */
export const textRecognizer: TextRecognizer = {
  async recognizeLines(imagePath) {
    const { blocks } = await TextRecognition.recognize(getFileUri(imagePath));
    return blocks.flatMap((block) => block.lines.map((line) => line.text));
  },
};
