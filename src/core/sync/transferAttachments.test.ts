import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import { getAttachmentDirectory } from '../attachments/attachmentCleanup';
import {
  decryptToTemporaryFile,
  getAttachmentPath,
  hasAttachmentFile,
} from '../attachments/attachmentStore';
import { getRecord } from '../records/readRecords';
import { purgeRecords } from '../records/recordStore';
import { readFileBytes, writeFileBytes } from '../storage/files';
import type { Vault } from '../vault/vault';
import { attachFile } from './testing/syncTestSupport';

const FILE_LENGTH = 1_500_000;

async function createVaultsWithUnsyncedFiles(fileCount: number) {
  const { first, second, recordIds, network } = await createPairedVaults({ records: [{}] });
  const bytes = first.services.crypto.getRandomBytes(FILE_LENGTH);
  const attachments = [];
  while (attachments.length < fileCount)
    attachments.push(await attachFile(first.session, recordIds[0], bytes));
  return { first, second, recordId: recordIds[0], network, bytes, attachments };
}

function listFiles(vault: Vault) {
  return vault.services.fileSystem.listDirectory(getAttachmentDirectory(vault));
}

test('delivers identical bytes', async () => {
  const { first, second, bytes, attachments } = await createVaultsWithUnsyncedFiles(1);

  await syncVaults(first.vault, second.vault);

  const { path } = await decryptToTemporaryFile(second.vault, attachments[0]);
  expect(Buffer.compare(await readFileBytes(second.services.fileSystem, path), bytes)).toBe(0);
});

test('gives a joining device the files', async () => {
  const { first, attachments } = await createVaultsWithUnsyncedFiles(1);
  const third = await createJoinedDevice(first);
  expect(await hasAttachmentFile(third.vault, attachments[0].id)).toBe(true);
});

test('keeps the record and the finished files when the connection drops', async () => {
  const { first, second, recordId, network } = await createVaultsWithUnsyncedFiles(2);
  network.dropConnectionsAfter(1.5 * FILE_LENGTH);

  await expect(syncVaults(second.vault, first.vault)).rejects.toMatchObject({
    code: 'connectionLost',
  });

  expect((await getRecord(second.session, recordId)).attachments).toHaveLength(2);
  expect(await listFiles(second.vault)).toHaveLength(1);
});

test('resumes with only the files that are missing', async () => {
  const { first, second, network } = await createVaultsWithUnsyncedFiles(2);
  network.dropConnectionsAfter(1.5 * FILE_LENGTH);
  await syncVaults(second.vault, first.vault).catch(() => undefined);
  network.capturedChunks.length = 0;

  await syncVaults(second.vault, first.vault);

  expect(await listFiles(second.vault)).toHaveLength(2);
  expect(network.getCapturedBytes().length).toBeLessThan(1.1 * FILE_LENGTH);
});

test('discards a file whose hash differs, and counts it as missing', async () => {
  const { first, second, attachments } = await createVaultsWithUnsyncedFiles(1);
  const [{ id, ciphertextSize }] = attachments;
  await writeFileBytes(
    first.services.fileSystem,
    getAttachmentPath(first.vault, id),
    new Uint8Array(ciphertextSize),
  );

  const result = await syncVaults(second.vault, first.vault);

  expect(result.missingFileCount).toBe(1);
  expect(await listFiles(second.vault)).toEqual([]);
});

test('accepts one file from two peers at once', async () => {
  const { first, second } = await createVaultsWithUnsyncedFiles(1);
  const third = await createJoinedDevice(second);
  await syncVaults(first.vault, second.vault);

  const results = await Promise.all([
    syncVaults(third.vault, first.vault),
    syncVaults(third.vault, second.vault),
  ]);

  expect(results).toMatchObject([{ missingFileCount: 0 }, { missingFileCount: 0 }]);
  expect(await listFiles(third.vault)).toHaveLength(1);
});

test('deletes the file of a record that another device deleted for good', async () => {
  const { first, second, recordId } = await createVaultsWithUnsyncedFiles(1);
  await syncVaults(first.vault, second.vault);
  await purgeRecords(first.session, [recordId]);

  await syncVaults(first.vault, second.vault);

  expect(await listFiles(second.vault)).toEqual([]);
});
