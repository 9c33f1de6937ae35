import type { TextRecognizer } from '../../core/services/textRecognizer';
import { getFileUri } from './sandboxPaths';
import { systemModule } from './systemModule';

/** Apple Vision. ML Kit is not linked on iOS, where its usage reporting cannot be turned off. */
export const textRecognizer: TextRecognizer = {
  recognizeLines: async (imagePath) => systemModule.recognizeLines(getFileUri(imagePath)),
};
