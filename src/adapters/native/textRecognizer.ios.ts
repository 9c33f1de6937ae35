import { extractTextFromImage } from 'expo-text-extractor';

import type { TextRecognizer } from '../../core/services/textRecognizer';
import { getAbsolutePath } from './sandboxPaths';

/** Apple Vision. ML Kit is not linked on iOS, where its usage reporting cannot be turned off. */
export const textRecognizer: TextRecognizer = {
  recognizeLines: async (imagePath) => extractTextFromImage(getAbsolutePath(imagePath)),
};
