import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupStatus } from '../core/backup/backupStatus';
import { setStatus } from './sessionSlice';

interface BackupSliceState {
  /** Null until it has been read for the open profile. */
  status: BackupStatus | null;
  /** The navigator restarts after a restore, so its confirmation waits here. */
  isRestoreToastDue: boolean;
}

const initialState: BackupSliceState = {
  status: null,
  isRestoreToastDue: false,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setBackupStatus(state, { payload }: PayloadAction<BackupStatus>) {
      state.status = payload;
    },
    setRestoreToastDue(state, { payload }: PayloadAction<boolean>) {
      state.isRestoreToastDue = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(setStatus, () => initialState),
});

export const { setBackupStatus, setRestoreToastDue } = backupSlice.actions;
