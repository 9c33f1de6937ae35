import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { CategoryId } from '../core/records/categories';

export type TabName = 'Home' | 'Records' | 'Reminders' | 'Safety';

/**
 * The routes that features open across feature boundaries. A feature adds its private routes by
 * augmenting this interface. Parameters hold ids only, never record content.
 */
export interface RouteParams {
  // While no profile is open.
  Welcome: undefined;
  Lock: undefined;
  /** "Use recovery code" on the live vault, which must be locked. */
  RecoverVault: undefined;
  ProfilePicker: undefined;
  JoinVault: undefined;
  // With or without an open profile.
  Restore: { backupPath: string } | undefined;
  // While a profile is open.
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  /** Steps 4 and 5 of onboarding. */
  KitSetup: undefined;
  BackupLocation: { isOnboarding: boolean };
  EmergencyKit: undefined;
  TestRecovery: undefined;
  /** After a restore, the recovery code has just proved who the user is, so amounts show. */
  FamilySummary: { isAfterRestore: boolean } | undefined;
  Backups: undefined;
  Search: undefined;
  NewRecord: undefined;
  RecordList: { category: CategoryId };
  RecordDetail: { recordId: string };
  RecordEditor: { recordId: string } | { category: CategoryId };
  RecordHistory: { recordId: string };
  MoveRecord: { recordId: string };
  Trash: undefined;
  PasswordGenerator: undefined;
  Rates: { currency: string } | undefined;
  Settings: undefined;
  Family: undefined;
  NewProfile: undefined;
  ProfileDetail: { profileId: string };
  /** Sets or changes a profile's PIN, or with `isRemoval` removes it. */
  ProfilePin: { profileId: string; isRemoval?: boolean };
  Purchase: undefined;
  Sync: undefined;
  Shares: undefined;
  CreateShare: { recordIds: string[] };
  Import: undefined;
  Export: { format: 'csv' | 'pdf' };
}

export type RouteName = keyof RouteParams;
export type RouteParamList = { [Name in RouteName]: RouteParams[Name] };
export type RouteTarget = {
  [Name in RouteName]: { name: Name; params?: RouteParams[Name] };
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParamList, Name>;
}

export function useAppNavigation(): NativeStackNavigationProp<RouteParamList> {
  return useNavigation();
}

/** `navigate` cannot be typed for a union of routes, so this dispatches the action that it would. */
export function navigateToTarget(
  navigation: Pick<ReturnType<typeof useAppNavigation>, 'dispatch'>,
  target: RouteTarget,
): void {
  navigation.dispatch({ type: 'NAVIGATE', payload: target });
}
