export interface SyncProgress {
  stage: 'sending' | 'receiving' | 'merging' | 'sendingFiles' | 'receivingFiles';
  /** Change sets, records, or for files, bytes. */
  completedCount: number;
  totalCount: number;
}

export type SyncProgressListener = (progress: SyncProgress) => void;
