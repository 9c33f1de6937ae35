import type { Unsubscribe } from './subscription';

export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getAppState(): AppState;
  addAppStateListener(listener: (state: AppState) => void): Unsubscribe;
  addScreenOffListener(listener: () => void): Unsubscribe;
  /** A hardware keyboard's Escape key. It keeps its system function while there is no listener. */
  addEscapeKeyListener(listener: () => void): Unsubscribe;
  /** Blocks screen capture and covers the app switcher. Call after each activation. */
  enableScreenPrivacy(): Promise<void>;
  hideSplashScreen(): Promise<void>;
  /** Suspends the screen timeout until every function that it returned has been called. */
  keepScreenAwake(): Unsubscribe;
}
