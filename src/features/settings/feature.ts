import type { Feature } from '../../state/feature';
import { AboutScreen } from './AboutScreen';
import { ActivityLogScreen } from './ActivityLogScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { EraseEverythingScreen } from './EraseEverythingScreen';
import { LicencesScreen } from './LicencesScreen';
import { PurchaseScreen } from './PurchaseScreen';
import { RateSourceScreen } from './RateSourceScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../state/navigation' {
  interface RouteParams {
    About: undefined;
    ActivityLog: undefined;
    ChangePin: undefined;
    EraseEverything: undefined;
    Licences: undefined;
    RateSource: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: {
    Settings: SettingsScreen,
    About: AboutScreen,
    ActivityLog: ActivityLogScreen,
    ChangePin: ChangePinScreen,
    EraseEverything: EraseEverythingScreen,
    Licences: LicencesScreen,
    Purchase: PurchaseScreen,
  },
  forms: { RateSource: RateSourceScreen },
};
