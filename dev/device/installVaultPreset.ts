import type { Services } from '../../src/core/services';
import { lockVault } from '../../src/core/vault/vault';
import { SqlJsDatabaseDriver } from '../browser/SqlJsDatabaseDriver';
import type { VaultPreset } from '../previewProtocol';
import { createConfirmedVault } from '../sample/createConfirmedVault';
import { loadDamagedVault } from '../sample/loadDamagedVault';
import { loadExtremeTotals } from '../sample/loadExtremeTotals';
import { loadLargeVault } from '../sample/loadLargeVault';
import { loadSampleFamily } from '../sample/loadSampleFamily';
import { updateConditions } from './conditions';
import type { PreviewDevice } from './createPreviewDevice';

const LARGE_VAULT_RECORD_COUNT = 5000;

type VaultLoader = (services: Services, recordCount: number) => Promise<{ recoveryCode: string }>;

const VAULT_LOADERS: Record<Exclude<VaultPreset, 'none'>, VaultLoader> = {
  async empty(services) {
    const { session, recoveryCode } = await createConfirmedVault(services);
    await lockVault(session.vault);
    return { recoveryCode };
  },
  sample: (services) => loadSampleFamily(services),
  family: (services) => loadSampleFamily(services, { includesRelatives: true }),
  extremeTotals: loadExtremeTotals,
  damaged: loadDamagedVault,
  large: loadLargeVault,
};

/** Reinstalls the app, which keeps the external directory, and then creates the preset's vault. */
export async function installVaultPreset(
  device: PreviewDevice,
  preset: VaultPreset,
  recordCount = LARGE_VAULT_RECORD_COUNT,
): Promise<void> {
  const { services, presetStore } = device;
  await services.fileSystem.remove('data');
  await services.fileSystem.clearTemporaryFiles();
  await services.settingsStore.clearItems();
  await services.notifier.cancelAllNotifications();
  services.keystore.clearItems();
  presetStore.delete('recoveryCode');
  await updateConditions(device, {
    isDiskFull: false,
    isRooted: false,
    isPurchased: preset !== 'none' && preset !== 'empty',
    notificationPermission: 'undetermined',
  });
  if (preset === 'none') return;

  // A preset commits hundreds of times, and storing the whole database each time is quadratic.
  const databaseDriver = new SqlJsDatabaseDriver(services.fileSystem, 'close');
  const { recoveryCode } = await VAULT_LOADERS[preset](
    { ...services, databaseDriver },
    recordCount,
  );
  presetStore.set('recoveryCode', recoveryCode);
}
