import { TEST_PIN } from '../../dev/testPin';
import { setBackupLocation } from '../../src/core/backup/backupLocation';
import { listLocalBackups, readLocalBackup } from '../../src/core/backup/localBackups';
import { openBackupWithCode, verifyBackupAttachments } from '../../src/core/backup/openBackup';
import { readBackupContents } from '../../src/core/backup/readBackupContents';
import { createManualBackup, runDueBackups } from '../../src/core/backup/runBackups';
import { splitRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { beginKitReplacement, confirmKit } from '../../src/core/vault/emergencyKit';
import { checkRecoveryCode } from '../../src/core/vault/recoverVault';
import { inspectVault } from '../../src/core/vault/vaultStatus';
import {
  addRecord,
  addRecordWithFile,
  BACKUP_DIRECTORY,
  createBackupBytes,
  listTitles,
  NEW_PINS,
  openBackupBytes,
  readRecordFile,
  restoreWithCode,
  restoreWithPin,
} from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { cloneTestVault, createTestVault, reopenTestVault } from '../support/createTestVault';
import { failEachWrite } from '../support/failEachWrite';

const OLD_TITLES = ['Deed'];
const NEW_TITLES = ['Deed', 'Deed', 'New'];

/** A vault with `NEW_TITLES`, whose one backup, `bytes`, holds `OLD_TITLES`. */
let source;
beforeAll(async () => {
  source = await createTestVault();
  const { session, vault, services } = source;
  source.recordId = (await addRecordWithFile(session, Uint8Array.of(7))).recordId;
  source.bytes = await createBackupBytes(vault);
  await services.fileSystem.remove(`data/backups/${vault.vaultId}/1-manual.tar`);
  await setBackupLocation(vault, BACKUP_DIRECTORY);
  await addRecordWithFile(session, Uint8Array.of(8));
  await addRecord(session, 'New');
  source.newKit = await beginKitReplacement(session);
});

async function cloneSource() {
  const clone = await cloneTestVault(source.services);
  for (const [key, bytes] of source.services.externalStorage.files) {
    clone.services.externalStorage.files.set(key, bytes);
  }
  return clone;
}

async function readTitles(backup) {
  await verifyBackupAttachments(backup);
  return (await readBackupContents(backup)).records.map(({ title }) => title).sort();
}

/** Reads every in-app backup in full, so it rejects if one is damaged. */
async function listBackedUpTitles(services, codesByKitId = {}) {
  const titleLists = [];
  for (const backup of await listLocalBackups(services, source.vault.vaultId)) {
    const archive = await readLocalBackup(services, backup);
    const code = codesByKitId[archive.header.recoverySlot.kitId] ?? source.recoveryCode;
    titleLists.push(await readTitles(await openBackupWithCode(services.crypto, archive, code)));
  }
  return titleLists;
}

async function launchAndUnlock(services, pin = TEST_PIN) {
  await services.restartProcess();
  await inspectVault(services);
  return reopenTestVault(services, { pin });
}

describe.each(['failure', 'diskFull', 'crash'])('with a %s at each write', (mode) => {
  test('rewriting today’s backup leaves a whole one in the app and outside it', async () => {
    await failEachWrite({
      mode,
      setUp: cloneSource,
      runOperation: ({ vault }) => runDueBackups(vault, { includesOutsideCopy: true }),
      verify: async ({ services }) => {
        const [latestTitles] = await listBackedUpTitles(services);
        expect([OLD_TITLES, NEW_TITLES]).toContainEqual(latestTitles);
        const [bytes] = services.externalStorage.files.values();
        const copy = await openBackupBytes(services.crypto, bytes, source.recoveryCode);
        expect([OLD_TITLES, NEW_TITLES]).toContainEqual(await readTitles(copy));

        await runDueBackups((await launchAndUnlock(services)).vault, { includesOutsideCopy: true });
        expect((await listBackedUpTitles(services))[0]).toEqual(NEW_TITLES);
      },
    });
  });

  test('a restore leaves the old vault, or the restored one and a backup of the old', async () => {
    await failEachWrite({
      mode,
      setUp: cloneSource,
      runOperation: ({ session }) => restoreWithPin(session, source.bytes),
      verify: async ({ services }, error) => {
        const session = await launchAndUnlock(services);
        const backedUpTitles = await listBackedUpTitles(services);
        expect(error ? [OLD_TITLES, NEW_TITLES] : [OLD_TITLES]).toContainEqual(listTitles(session));
        expect(await readRecordFile(session, source.recordId)).toBe('07');
        expect(backedUpTitles).toContainEqual(OLD_TITLES);
        expect([listTitles(session), ...backedUpTitles]).toContainEqual(NEW_TITLES);
      },
    });
  });

  test('a restore on a fresh install leaves no vault or a whole one', async () => {
    await failEachWrite({
      mode,
      setUp: async () => ({ services: createTestServices() }),
      runOperation: ({ services }) => restoreWithCode(services, source.bytes, source.recoveryCode),
      verify: async ({ services }, error) => {
        await services.restartProcess();
        const { state } = await inspectVault(services);
        expect(error ? ['empty', 'locked'] : ['locked']).toContain(state);
        const session =
          state === 'empty'
            ? await restoreWithCode(services, source.bytes, source.recoveryCode)
            : await launchAndUnlock(services, NEW_PINS.pin);
        expect(await readRecordFile(session, source.recordId)).toBe('07');
      },
    });
  });

  test('replacing the code leaves exactly one working code, and every backup', async () => {
    const { code, kitId, checkGroupIndexes } = source.newKit;
    const typedGroups = checkGroupIndexes.map((index) => splitRecoveryCode(code)[index]);
    await failEachWrite({
      mode,
      setUp: cloneSource,
      runOperation: async ({ session, vault }) => {
        await confirmKit(session, typedGroups);
        await createManualBackup(vault);
      },
      verify: async ({ services }) => {
        await services.restartProcess();
        const results = [];
        for (const candidate of [source.recoveryCode, code]) {
          results.push(await checkRecoveryCode(services, candidate).then(Boolean, () => false));
        }
        expect(results.filter(Boolean)).toHaveLength(1);
        expect(await listBackedUpTitles(services, { [kitId]: code })).toContainEqual(OLD_TITLES);
        expect(listTitles(await launchAndUnlock(services))).toEqual(NEW_TITLES);
      },
    });
  });
});
