import { nodeCryptoProvider as crypto } from '../../adapters/node/cryptoProvider';
import { createMemberSlot, createRecoverySlot } from './keySlots';

const createKeys = () => ({
  masterKey: crypto.getRandomBytes(32),
  ownerKey: crypto.getRandomBytes(32),
});

describe.each(['masterKey', 'ownerKey'])('when %s is zeroed during key derivation', (keyName) => {
  test('no member slot is created', async () => {
    const keys = createKeys();
    const profile = { id: 'id', key: keys.ownerKey };
    const creation = createMemberSlot({ crypto, key: keys.masterKey }, profile, '918273');
    keys[keyName].fill(0);
    await expect(creation).rejects.toMatchObject({ code: 'vaultLocked' });
  });

  test('no recovery slot is created', async () => {
    const keys = createKeys();
    const creation = createRecoverySlot(crypto, { code: 'code', kitId: '4F7A' }, keys);
    keys[keyName].fill(0);
    await expect(creation).rejects.toMatchObject({ code: 'vaultLocked' });
  });
});
