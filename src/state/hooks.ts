import { createContext, useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Session } from '../core/profiles/session';
import type { Services } from '../core/services';
import type { AppState } from '../core/services/appLifecycle';
import type { Vault } from '../core/vault/vault';
import type { Runtime } from './runtime';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const RuntimeContext = createContext<Runtime | null>(null);

function requireValue<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`${name} must not be null`);
  return value;
}

export function useRuntime(): Runtime {
  return requireValue(useContext(RuntimeContext), 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

/** For the profile picker and for screens of an open profile. */
export function useVault(): Vault {
  return requireValue(useRuntime().vault, 'runtime.vault');
}

/** For screens of an open profile. They unmount when it closes, so the result never changes. */
export function useSession(): Session {
  return requireValue(useRuntime().session, 'runtime.session');
}

export function useAppState(): AppState {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.addAppStateListener(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.getAppState());
}

/** Runs `task` when the profile is about to close; its keys wait up to 5 seconds for it. */
export function useBeforeProfileClose(task: () => Promise<void>): void {
  const { beforeCloseTasks } = useRuntime();
  useEffect(() => {
    beforeCloseTasks.add(task);
    return () => void beforeCloseTasks.delete(task);
  }, [beforeCloseTasks, task]);
}
