import { createConfirmedVault } from '../../dev/sample/createConfirmedVault';
import { TEST_PIN } from '../../dev/testPin';
import { listSummaries, getRecord } from '../../src/core/records/readRecords';
import { patchRecord } from '../../src/core/records/recordStore';
import { recoverVault } from '../../src/core/vault/recoverVault';
import { changeVaultPin } from '../../src/core/vault/unlockMethods';
import { unlockWithPin } from '../../src/core/vault/unlockVault';
import { lockVault } from '../../src/core/vault/vault';
import { inspectVault } from '../../src/core/vault/vaultStatus';
import { eraseEverything } from '../../src/core/vault/wipeVault';
import { createTestServices } from '../support/createTestServices';
import { cloneTestVault, createTestVault, reopenTestVault } from '../support/createTestVault';
import { failEachWrite } from '../support/failEachWrite';

const NEW_PIN = '918273';

let source;
beforeAll(async () => {
  source = await createTestVault({ records: [{ title: 'Old' }] });
});

const cloneSource = () => cloneTestVault(source.services);

async function listWorkingPins(services) {
  const workingPins = [];
  for (const pin of [TEST_PIN, NEW_PIN]) {
    await services.restartProcess();
    if ((await unlockWithPin(services, pin)).status === 'unlocked') workingPins.push(pin);
  }
  return workingPins;
}

describe.each(['failure', 'diskFull', 'crash'])('with a %s at each write', (mode) => {
  test('a save leaves the row and its summary both old or both new', async () => {
    await failEachWrite({
      mode,
      setUp: cloneSource,
      runOperation: ({ session }) => patchRecord(session, source.recordIds[0], { title: 'New' }),
      verify: async ({ services }, error) => {
        const session = await reopenTestVault(services);
        const expectedTitle = error ? 'Old' : 'New';
        expect((await getRecord(session, source.recordIds[0])).title).toBe(expectedTitle);
        expect(listSummaries(session, 'profile')[0].title).toBe(expectedTitle);
      },
    });
  });

  test('changing the PIN leaves exactly one working PIN', async () => {
    await failEachWrite({
      mode,
      setUp: cloneSource,
      runOperation: ({ vault }) => changeVaultPin(vault, NEW_PIN),
      verify: async ({ services }, error) => {
        expect(await listWorkingPins(services)).toEqual([error ? TEST_PIN : NEW_PIN]);
      },
    });
  });

  test('creating a vault leaves none or one that opens', async () => {
    await failEachWrite({
      mode,
      setUp: async () => ({ services: createTestServices() }),
      runOperation: ({ services }) => createConfirmedVault(services),
      verify: async ({ services }) => {
        await services.restartProcess();
        if ((await inspectVault(services)).state === 'empty') await createConfirmedVault(services);
        expect((await reopenTestVault(services)).isOwner).toBe(true);
      },
    });
  });

  test('recovering a vault without its keystore can be repeated', async () => {
    const pins = { pin: NEW_PIN, ownerPin: null };
    await failEachWrite({
      mode,
      setUp: async () => {
        const clone = await cloneSource();
        await lockVault(clone.vault);
        clone.services.keystore.clearItems();
        return clone;
      },
      runOperation: ({ services }) => recoverVault(services, source.recoveryCode, pins),
      verify: async ({ services }) => {
        await services.restartProcess();
        const session = await recoverVault(services, source.recoveryCode, pins);
        expect(listSummaries(session, 'profile')).toHaveLength(1);
      },
    });
  });

  test('a wipe finishes at the next launch once the fifth attempt was counted', async () => {
    await failEachWrite({
      mode,
      setUp: async () => {
        const clone = await cloneSource();
        await lockVault(clone.vault);
        await clone.services.keystore.setItem('failedAttemptCount', '4');
        const deriveKey = jest.spyOn(clone.services.crypto, 'derivePbkdf2Key');
        return { ...clone, deriveKey };
      },
      runOperation: ({ services }) => unlockWithPin(services, NEW_PIN),
      verify: async ({ services, deriveKey }) => {
        const wasPinChecked = deriveKey.mock.calls.length > 0;
        expect((await inspectVault(services)).state).toBe(wasPinChecked ? 'empty' : 'locked');
        expect(await services.fileSystem.exists('data/vaults')).toBe(!wasPinChecked);
        expect(services.keystore.items.get('deviceSecret') !== undefined).toBe(!wasPinChecked);
      },
    });
  });
});

test('an erase that crashed at any write has either not begun or finishes', async () => {
  await failEachWrite({
    mode: 'crash',
    setUp: cloneSource,
    runOperation: ({ session }) => eraseEverything(session),
    verify: async ({ services }) => {
      const { state } = await inspectVault(services);
      if (state === 'empty') expect(await services.fileSystem.exists('data/vaults')).toBe(false);
      else expect(listSummaries(await reopenTestVault(services), 'profile')).toHaveLength(1);
    },
  });
});
