import type { TemporaryFile } from './fileSystem';

export interface PickedFile extends TemporaryFile {
  /** Tries to delete the file that the user chose, and resolves whether it is gone. */
  deleteOriginal?: () => Promise<boolean>;
}

export interface PickOptions {
  /** A larger file rejects with `ValidationError('fileTooLarge')`, details `{ maxBytes }`. */
  maxBytes?: number;
}

/** Each method resolves to a temporary copy of the chosen file, or null on cancellation. */
export interface FilePicker {
  pickDocument(options?: PickOptions): Promise<PickedFile | null>;
  pickPhoto(options?: PickOptions): Promise<PickedFile | null>;
}
