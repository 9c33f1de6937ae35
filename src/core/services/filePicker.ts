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
  /** Neither system's photo picker grants access to delete the original. */
  pickPhoto(options?: PickOptions): Promise<TemporaryFile | null>;
}
