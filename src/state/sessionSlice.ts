import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordScope } from '../core/records/readRecords';
import type { VaultStatus } from '../core/vault/vaultStatus';
import type { RouteTarget } from './navigation';

export type AppStatus =
  | VaultStatus
  /** Starting or locking. */
  | { state: 'loading' }
  /** The keystore or the database could not be read. */
  | { state: 'failed' }
  | { state: 'selectingProfile' }
  | { state: 'open'; profileId: string; isKitSetupPending: boolean };

export interface AuthenticationRequest {
  id: string;
  /** Completes "Use the vault’s PIN to …", such as "show this password". */
  reason: string;
}

interface SessionState {
  status: AppStatus;
  /** Changes whenever the navigator must start again. */
  navigatorKey: number;
  isReadOnly: boolean;
  /** False after the user locks the app, where face recognition would reopen it at once. */
  isBiometricPromptDue: boolean;
  isNetWorthRevealed: boolean;
  /** Whose records Home and Reminders cover. */
  scope: RecordScope;
  authenticationRequest: AuthenticationRequest | null;
  /** Opened once the open profile's navigator is ready. */
  pendingRoute: RouteTarget | null;
  /** The notification that was tapped, until a profile is open to handle it. */
  tappedNotificationId: string | null;
}

const initialState: SessionState = {
  status: { state: 'loading' },
  navigatorKey: 0,
  isReadOnly: false,
  isBiometricPromptDue: false,
  isNetWorthRevealed: false,
  scope: 'profile',
  authenticationRequest: null,
  pendingRoute: null,
  tappedNotificationId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Other slices reset on this action too. */
    setStatus: (state, { payload }: PayloadAction<AppStatus>) => ({
      ...initialState,
      status: payload,
      navigatorKey: state.navigatorKey + 1,
      isReadOnly: state.isReadOnly,
      isBiometricPromptDue: state.isBiometricPromptDue,
      tappedNotificationId: state.tappedNotificationId,
    }),
    setReadOnly(state, { payload }: PayloadAction<boolean>) {
      state.isReadOnly = payload;
    },
    setBiometricPromptDue(state, { payload }: PayloadAction<boolean>) {
      state.isBiometricPromptDue = payload;
    },
    setNetWorthRevealed(state, { payload }: PayloadAction<boolean>) {
      state.isNetWorthRevealed = payload;
    },
    setScope(state, { payload }: PayloadAction<RecordScope>) {
      state.scope = payload;
    },
    setAuthenticationRequest(state, { payload }: PayloadAction<AuthenticationRequest | null>) {
      state.authenticationRequest = payload;
    },
    setPendingRoute(state, { payload }: PayloadAction<RouteTarget | null>) {
      state.pendingRoute = payload;
    },
    setTappedNotificationId(state, { payload }: PayloadAction<string | null>) {
      state.tappedNotificationId = payload;
    },
  },
});

export const {
  setStatus,
  setReadOnly,
  setBiometricPromptDue,
  setNetWorthRevealed,
  setScope,
  setAuthenticationRequest,
  setPendingRoute,
  setTappedNotificationId,
} = sessionSlice.actions;
