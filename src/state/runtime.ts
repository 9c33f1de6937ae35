import { Mutex } from 'async-mutex';

import type { Session } from '../core/profiles/session';
import type { Services } from '../core/services';
import type { Unsubscribe } from '../core/services/subscription';
import type { SyncEngine } from '../core/sync/SyncEngine';
import { AutoLock } from '../core/vault/AutoLock';
import type { Vault } from '../core/vault/vault';

/** What thunks need and Redux must not hold: the services, and the objects that carry keys. */
export interface Runtime {
  readonly services: Services;
  readonly autoLock: AutoLock;
  /** Run while the keys are still present, before a profile closes. */
  readonly beforeCloseTasks: Set<() => Promise<void>>;
  /** Settles when the tasks of the screens that closed last have. */
  screensClosed: Promise<void>;
  readonly openingMutex: Mutex;
  /** The settings are stored as one value, so an update must start from the previous one's result. */
  readonly deviceSettingsMutex: Mutex;
  /** Increases when a lock begins. */
  lockCount: number;
  /** The latest vault and session. They remain, without keys, while their screens unmount. */
  vault: Vault | null;
  session: Session | null;
  /** Null while the app is locked. */
  stopWatchingVault: Unsubscribe | null;
  syncEngine: SyncEngine | null;
  resolveAuthentication: ((isAuthenticated: boolean) => void) | null;
}

const SYSTEM_UI_METHODS = {
  biometrics: ['authenticate'],
  cameraPermission: ['requestPermission'],
  discovery: ['requestLocalNetworkAccess'],
  entitlements: ['purchaseUnlock', 'restorePurchase'],
  externalStorage: ['pickDirectory'],
  filePicker: ['pickDocument', 'pickPhoto'],
  keystore: ['getBiometricKey', 'setBiometricKey'],
  notifier: ['requestPermission'],
  printer: ['printHtml'],
  shareSheet: ['shareFile'],
} satisfies { [Name in keyof Services]?: (keyof Services[Name])[] };

/** Exempts every call that opens system UI from auto-lock, so that no screen has to. */
function exemptSystemUi(services: Services, autoLock: AutoLock): Services {
  const entries = Object.entries(SYSTEM_UI_METHODS) as [keyof Services, string[]][];
  const exemptServices = entries.map(([serviceName, methodNames]) => {
    const service = new Proxy(services[serviceName], {
      get(target, name: string) {
        const method = Reflect.get(target, name) as (...args: unknown[]) => Promise<unknown>;
        if (typeof method !== 'function') return method;
        if (!methodNames.includes(name)) return method.bind(target);
        return (...args: unknown[]) => autoLock.runExempt(() => method.apply(target, args));
      },
    });
    return [serviceName, service] as const;
  });
  return { ...services, ...Object.fromEntries(exemptServices) };
}

export function createRuntime(services: Services): Runtime {
  const autoLock = new AutoLock(services);
  return {
    services: exemptSystemUi(services, autoLock),
    autoLock,
    beforeCloseTasks: new Set(),
    screensClosed: Promise.resolve(),
    openingMutex: new Mutex(),
    deviceSettingsMutex: new Mutex(),
    lockCount: 0,
    vault: null,
    session: null,
    stopWatchingVault: null,
    syncEngine: null,
    resolveAuthentication: null,
  };
}
