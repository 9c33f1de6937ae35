import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { backupSlice } from './backupSlice';
import { deviceSettingsSlice } from './deviceSettingsSlice';
import type { Runtime } from './runtime';
import { sessionSlice } from './sessionSlice';
import { createShareListener } from './shareListener';
import { createSyncListener } from './syncListener';
import { syncSlice } from './syncSlice';

const reducer = combineSlices(sessionSlice, deviceSettingsSlice, backupSlice, syncSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;

export function createStore(runtime: Runtime): Store<RootState> & { dispatch: AppDispatch } {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: runtime } }).prepend(
        createSyncListener(runtime),
        createShareListener(runtime),
      ),
  });
}
