import type { Feature } from '../../state/feature';
import { BackupEffects } from './BackupEffects';
import { BackupLocationScreen } from './BackupLocationScreen';
import { BackupSafetyRow, BackupStatusLine } from './BackupSlots';
import { BackupsScreen } from './BackupsScreen';
import { PublicRestoreScreen, SessionRestoreScreen } from './restore/RestoreScreen';

export const backupFeature: Feature = {
  publicScreens: { Restore: PublicRestoreScreen },
  screens: {
    Backups: BackupsScreen,
    BackupLocation: BackupLocationScreen,
    Restore: SessionRestoreScreen,
  },
  slots: {
    SessionEffects: BackupEffects,
    HomeStatus: BackupStatusLine,
    SafetyRow: BackupSafetyRow,
  },
};
