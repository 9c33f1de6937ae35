import type { Feature } from '../../state/feature';
import { LockScreen } from './LockScreen';
import { LockSheets } from './LockSheets';
import { RecoverVaultScreen } from './RecoverVaultScreen';

export const lockFeature: Feature = {
  publicScreens: { Lock: LockScreen, RecoverVault: RecoverVaultScreen },
  slots: { SessionEffects: LockSheets },
};
