import type { Feature } from '../../state/feature';
import { EmergencyKitScreen } from './EmergencyKitScreen';
import { FamilySummaryScreen } from './FamilySummaryScreen';
import { KitSetupScreen } from './KitSetupScreen';
import { ReplaceKitScreen } from './ReplaceKitScreen';
import { SafetyEffects } from './SafetyEffects';
import { SafetyNotices } from './SafetyNotices';
import { SafetyScreen } from './SafetyScreen';
import { TestRecoveryScreen } from './TestRecoveryScreen';

declare module '../../state/navigation' {
  interface RouteParams {
    ReplaceKit: undefined;
  }
}

export const safetyFeature: Feature = {
  tabs: { Safety: SafetyScreen },
  screens: {
    KitSetup: KitSetupScreen,
    EmergencyKit: EmergencyKitScreen,
    ReplaceKit: ReplaceKitScreen,
    TestRecovery: TestRecoveryScreen,
    FamilySummary: FamilySummaryScreen,
  },
  slots: { HomeNotices: SafetyNotices, SessionEffects: SafetyEffects },
};
