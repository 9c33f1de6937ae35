import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import type { RecordValues, VaultRecord } from '../core/records/record';
import type { TemporaryFile } from '../core/services/fileSystem';
import type { RouteName, ScreenProps, TabName } from './navigation';

/** The props of each part that one feature contributes to another's screen. */
export interface SlotProps {
  /** Mounted inside the navigator while a profile is open, for background work and sheets. */
  SessionEffects: object;
  /** The line under the profile name on Home. */
  HomeStatus: object;
  /** Banners and prompts on Home. */
  HomeNotices: object;
  /** The next 30 days, on Home. */
  HomeTimeline: { areAmountsVisible: boolean };
  /** One `Row` in the Safety tab's list of destinations. */
  SafetyRow: object;
  /** Cards under a record's title, such as its next payment. */
  RecordCards: { record: VaultRecord };
  /** Covers the editor while scanning. The editor attaches and deletes `photo`. */
  RecordScanner: {
    values: RecordValues;
    onConfirm: (changes: Partial<RecordValues>, photo: TemporaryFile) => void;
    onClose: () => void;
  };
}

type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** What a feature directory exports to the app, which is the only code that knows them all. */
export interface Feature {
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** Screens for while no profile is open. */
  publicScreens?: Screens;
  screens?: Screens;
  /** Like `screens`, but they slide up from the bottom. */
  forms?: Screens;
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

/** The components that fill a slot, in the app's feature order. */
export function useSlotComponents<Name extends keyof SlotProps>(
  name: Name,
): ComponentType<SlotProps[Name]>[] {
  return useContext(FeaturesContext).flatMap(({ slots }) => slots?.[name] ?? []);
}

export function FeatureSlot<Name extends keyof SlotProps>(
  props: { name: Name } & SlotProps[Name],
): ReactNode {
  return useSlotComponents(props.name).map((Component, index) => (
    <Component key={index} {...props} />
  ));
}
