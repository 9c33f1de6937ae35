export interface TextRecognizer {
  /** Reads the image at a `FileSystem` path on the device, and returns its lines in order. */
  recognizeLines(imagePath: string): Promise<string[]>;
}
