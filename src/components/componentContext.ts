import { createContext, useContext, type Context } from 'react';

import type { Haptics } from '../core/services/haptics';
import type { NativeViews } from './nativeViews';

export interface ComponentEnvironment {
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

/** Restarts the idle timeout, for activity that is not a touch: typing, and work in progress. */
export const ActivityContext = createContext<() => void>(() => undefined);
