import './routes';

import type { Feature } from '../../state/feature';
import { ConflictScreen } from './ConflictScreen';
import { DeviceScreen } from './DeviceScreen';
import { JoinVaultScreen } from './JoinVaultScreen';
import { PairDeviceScreen } from './PairDeviceScreen';
import { SyncSafetyRow } from './SyncSafetyRow';
import { SyncScreen } from './SyncScreen';

export const syncFeature: Feature = {
  publicScreens: { JoinVault: JoinVaultScreen },
  screens: {
    Sync: SyncScreen,
    PairDevice: PairDeviceScreen,
    SyncDevice: DeviceScreen,
    SyncConflict: ConflictScreen,
  },
  slots: { SafetyRow: SyncSafetyRow },
};
