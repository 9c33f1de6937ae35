import type { FileSystem } from '../../src/core/services/fileSystem';
import type { TextRecognizer } from '../../src/core/services/textRecognizer';

export class FakeTextRecognizer implements TextRecognizer {
  /** The text of every image. */
  lines: string[] = [];
  isAvailable = true;

  constructor(private readonly fileSystem: FileSystem) {}

  async recognizeLines(imagePath: string): Promise<string[]> {
    if (!this.isAvailable) throw new Error('Text recognition failed');
    if (!(await this.fileSystem.exists(imagePath))) {
      throw new Error(`imagePath "${imagePath}" does not exist`);
    }
    return this.lines;
  }
}
