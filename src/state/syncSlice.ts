import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { IDLE_SYNC_STATUS, type SyncStatus } from '../core/sync/syncStatus';
import { setStatus } from './sessionSlice';

interface SyncState extends SyncStatus {
  /** True from "Sync now" until that attempt ends. */
  isManualSyncRunning: boolean;
}

const initialState: SyncState = { ...IDLE_SYNC_STATUS, isManualSyncRunning: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
  // The engine keeps running from the profile picker into a profile.
  extraReducers: (builder) =>
    builder.addCase(setStatus, (state, { payload }) =>
      payload.state === 'open' ? state : initialState,
    ),
});

export const { updateSyncState } = syncSlice.actions;
