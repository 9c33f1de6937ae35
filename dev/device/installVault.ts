import type { VaultPreset } from '../previewProtocol';
import { updateConditions } from './conditions';
import type { PreviewDevice } from './createPreviewDevice';

/** Reinstalls the app, which keeps the external directory, and then creates the preset's vault. */
export async function installVault(device: PreviewDevice, preset: VaultPreset): Promise<void> {
  const { services } = device;
  await services.fileSystem.remove('data');
  await services.fileSystem.clearTemporaryFiles();
  await services.settingsStore.clearItems();
  await services.notifier.cancelAllNotifications();
  services.keystore.clearItems();
  await updateConditions(device, {
    isDiskFull: false,
    isRooted: false,
    isPurchased: preset === 'sample' || preset === 'large',
    notificationPermission: 'undetermined',
  });
}
