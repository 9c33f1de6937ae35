import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type Context,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

import type { AppLifecycle } from '../core/services/appLifecycle';
import type { Haptics } from '../core/services/haptics';
import type { NativeViews } from './nativeViews';

export interface ComponentEnvironment {
  appLifecycle: Pick<AppLifecycle, 'keepScreenAwake' | 'addEscapeKeyListener'>;
  haptics: Haptics;
  views: NativeViews;
  /** A BCP 47 tag, for amounts and dates. */
  locale: string;
}

export const ComponentContext = createContext<ComponentEnvironment | null>(null);

/** Reads a context whose value `ComponentProvider` supplies. */
export function useProvidedContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('The component must be rendered inside ComponentProvider');
  return value;
}

export function useHaptics(): Haptics {
  return useProvidedContext(ComponentContext).haptics;
}

export function useNativeViews(): NativeViews {
  return useProvidedContext(ComponentContext).views;
}

export function useLocale(): string {
  return useProvidedContext(ComponentContext).locale;
}

/** Keeps the screen on while the caller is mounted, because the vault locks when it turns off. */
export function useKeepAwake(): void {
  const { appLifecycle } = useProvidedContext(ComponentContext);
  useEffect(() => appLifecycle.keepScreenAwake(), [appLifecycle]);
}

/** Calls `onEscape`, while it is defined, for a hardware keyboard's Escape key. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  const { appLifecycle } = useProvidedContext(ComponentContext);
  const handleEscape = useEffectEvent(() => onEscape?.());
  const isEnabled = onEscape !== undefined;
  useEffect(() => {
    if (isEnabled) return appLifecycle.addEscapeKeyListener(() => handleEscape());
  }, [appLifecycle, isEnabled]);
}

/**
 * True under an open sheet. React Native cannot exclude a subtree from keyboard focus, so each
 * control and input disables itself.
 */
export const InertContext = createContext(false);

/** Restarts the idle timeout, for activity that is not a touch: typing, and work in progress. */
export const ActivityContext = createContext<() => void>(() => undefined);

/** Receives each pressed control, so that the screen reader can return to it after a sheet. */
export const PressedControlContext = createContext<(controlRef: RefObject<View | null>) => void>(
  () => undefined,
);
