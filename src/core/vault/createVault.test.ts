import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { createVault } from './createVault';
import { NEW_VAULT } from './testing/newVault';
import { lockVault } from './vault';

test('a vault is never created over an existing one', async () => {
  const { services, vault } = await createTestVault();
  await lockVault(vault);
  services.keystore.clearItems();
  await expect(createVault(services, NEW_VAULT)).rejects.toMatchObject({ code: 'vaultExists' });
});

test('a rooted device cannot create a vault', async () => {
  const services = createTestServices();
  services.device.isRooted = true;
  await expect(createVault(services, NEW_VAULT)).rejects.toMatchObject({ code: 'readOnly' });
});
