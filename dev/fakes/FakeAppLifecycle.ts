import type { AppLifecycle, AppState } from '../../src/core/services/appLifecycle';
import type { Unsubscribe } from '../../src/core/services/subscription';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  isScreenPrivacyEnabled = false;
  isSplashScreenVisible = true;
  private appState: AppState = 'active';
  private readonly appStateListeners = new ListenerSet<AppState>();
  private readonly screenOffListeners = new ListenerSet();
  private readonly escapeKeyListeners = new ListenerSet();
  private readonly keepAwakeRequests = new Set<symbol>();

  get isScreenKeptAwake(): boolean {
    return this.keepAwakeRequests.size > 0;
  }

  getAppState(): AppState {
    return this.appState;
  }

  addAppStateListener(listener: (state: AppState) => void): Unsubscribe {
    return this.appStateListeners.addListener(listener);
  }

  addScreenOffListener(listener: () => void): Unsubscribe {
    return this.screenOffListeners.addListener(listener);
  }

  addEscapeKeyListener(listener: () => void): Unsubscribe {
    return this.escapeKeyListeners.addListener(listener);
  }

  async enableScreenPrivacy(): Promise<void> {
    this.isScreenPrivacyEnabled = true;
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenVisible = false;
  }

  keepScreenAwake(): Unsubscribe {
    const request = Symbol();
    this.keepAwakeRequests.add(request);
    return () => void this.keepAwakeRequests.delete(request);
  }

  setAppState(state: AppState): void {
    this.appState = state;
    this.appStateListeners.emitEvent(state);
  }

  pressEscapeKey(): void {
    this.escapeKeyListeners.emitEvent();
  }

  /** Also moves the app to the background, as both platforms do. */
  turnScreenOff(): void {
    this.screenOffListeners.emitEvent();
    this.setAppState('background');
  }
}
