import type { RecordValues } from '../../core/records/record';
import type { FieldDefinition } from '../../core/records/templates/types';

/** One field of the review, as the user sees and edits it. */
export interface ReviewItem {
  field: FieldDefinition;
  /** In the form that `parseFieldValue` reads; empty until one of `candidates` is chosen. */
  text: string;
  isSelected: boolean;
  /** The stored values that the user must choose between. */
  candidates?: string[];
  isUnverified?: boolean;
  currency?: string;
}

export interface ReviewContext {
  /** The editor's values before the scan. */
  values: RecordValues;
  locale: string;
}
