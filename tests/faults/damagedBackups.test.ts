import fc from 'fast-check';
import { packTar, unpackTar } from 'modern-tar';

import { decryptBackupAttachment } from '../../src/core/backup/openBackup';
import { readBackupContents } from '../../src/core/backup/readBackupContents';
import { prepareRestore } from '../../src/core/backup/restore/prepareRestore';
import { computeSha256 } from '../../src/core/crypto/computeSha256';
import { generateRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { inspectVault } from '../../src/core/vault/vaultStatus';
import {
  addRecordWithFile,
  createBackupBytes,
  readBackupBytes,
  restoreWithCode,
} from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { createTestVault } from '../support/createTestVault';

const SEED = 20270315;
const BLOCK_SIZE = 512;
const FILE_ERROR_CODES = ['notABackup', 'backupTruncated', 'backupDamaged', 'backupNewerFormat'];

let source;
let services;
let entries;
/** The backup with a one-line README and page, so that mutations hit the parts that are read. */
let bytes;
let expectedContents;

function pack(files) {
  return packTar(
    Object.entries(files).map(([name, body]) => ({ header: { name, size: body.length }, body })),
  );
}

/** Changes the header, and the hash in vault.bin to match, as a deliberate attacker would. */
function packWithHeader(changeHeader) {
  const header = JSON.parse(entries['header.json'].toString());
  const headerBytes = Buffer.from(JSON.stringify(changeHeader(header)));
  const body = Buffer.from(entries['vault.bin']);
  body.set(computeSha256(services.crypto, headerBytes));
  return pack({ ...entries, 'header.json': headerBytes, 'vault.bin': body });
}

async function readVerifiedContents(fileBytes) {
  const archive = await readBackupBytes(services.crypto, fileBytes);
  const request = { archive, session: null, code: source.recoveryCode };
  const { backup } = await prepareRestore(services, request);
  const contents = await readBackupContents(backup);
  const chunks = [];
  for (const attachment of contents.records.flatMap((record) => record.attachments)) {
    await decryptBackupAttachment(backup, attachment, (chunk) => void chunks.push(...chunk));
  }
  return { ...contents, chunks };
}

async function expectRefusedOrIdentical(fileBytes) {
  const outcome = await readVerifiedContents(fileBytes).catch((error) => error.code ?? error);
  if (typeof outcome === 'string') expect(FILE_ERROR_CODES).toContain(outcome);
  else expect(outcome).toEqual(expectedContents);
}

beforeAll(async () => {
  source = await createTestVault({ records: [{ title: 'Savings' }] });
  await addRecordWithFile(source.session, Uint8Array.of(1, 2, 3));
  services = createTestServices();
  const unpacked = await unpackTar(await createBackupBytes(source.vault));
  entries = Object.fromEntries(
    unpacked.map(({ header, data }) => [header.name, Buffer.from(data ?? [])]),
  );
  Object.assign(entries, { 'README.txt': Buffer.from('a'), 'recover.html': Buffer.from('b') });
  bytes = await pack(entries);
  expectedContents = await readVerifiedContents(bytes);
});

function omitAttachments(files) {
  return Object.fromEntries(Object.entries(files).filter(([name]) => !name.includes('/')));
}

test.each([
  ['an empty file', () => new Uint8Array(), 'notABackup'],
  ['a PDF', () => Buffer.from('%PDF-1.7\n'.repeat(200)), 'notABackup'],
  ['another tar archive', () => pack({ 'photo.jpg': Buffer.from('x') }), 'notABackup'],
  ['half of a backup', () => bytes.subarray(0, bytes.length / 2), 'backupTruncated'],
  ['a backup without its attachment', () => pack(omitAttachments(entries)), 'backupTruncated'],
  [
    'a body without its last chunk',
    () => pack({ ...entries, 'vault.bin': entries['vault.bin'].subarray(0, -60) }),
    'backupTruncated',
  ],
  [
    'an entry outside the archive',
    () => pack({ ...entries, '../vault.db': Buffer.from('x') }),
    'backupDamaged',
  ],
  [
    'a changed date',
    () => packWithHeader((header) => ({ ...header, createdAt: 1 })),
    'backupDamaged',
  ],
  [
    'a vault id that is a path',
    () => packWithHeader((header) => ({ ...header, vaultId: '../vaults' })),
    'backupDamaged',
  ],
  [
    'a billion PBKDF2 iterations',
    () =>
      packWithHeader((header) => {
        header.recoverySlot.kdf.iterations = 1e9;
        return header;
      }),
    'iterationsOutOfRange',
  ],
  [
    'a newer format',
    () => packWithHeader(({ format }) => ({ format, formatVersion: 2 })),
    'backupNewerFormat',
  ],
])('%s is refused and nothing is written', async (_name, createBytes, code) => {
  const fileBytes = await createBytes();

  await expect(restoreWithCode(services, fileBytes, source.recoveryCode)).rejects.toMatchObject({
    code,
  });

  expect(services.faults.writes).toEqual([]);
});

test('another kit’s code is refused with the id of the kit that is needed', async () => {
  const { kitId } = source.vault.keySlots.getSlot('recovery');

  await expect(
    restoreWithCode(services, bytes, generateRecoveryCode(services.crypto)),
  ).rejects.toMatchObject({ code: 'wrongRecoveryCode', details: { kitId } });
});

test('a disk without room is refused before the first write', async () => {
  const fullDevice = createTestServices();
  fullDevice.fileSystem.getAvailableBytes = async () => BLOCK_SIZE;

  await expect(restoreWithCode(fullDevice, bytes, source.recoveryCode)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect(fullDevice.faults.writes).toEqual([]);
  expect((await inspectVault(fullDevice)).state).toBe('empty');
});

test('a flipped bit anywhere is refused or changes nothing', async () => {
  // The stride is coprime with the block size, so every position within a tar header is hit.
  for (let offset = 0; offset < bytes.length; offset += 7) {
    const flipped = bytes.slice();
    flipped[offset] ^= 1 << (offset % 8);
    await expectRefusedOrIdentical(flipped);
  }
});

test('a truncation anywhere is refused or changes nothing', async () => {
  for (let length = 0; length < bytes.length; length += BLOCK_SIZE / 4) {
    await expectRefusedOrIdentical(bytes.subarray(0, length));
  }
});

test('random splices are refused or change nothing', async () => {
  const splice = fc.tuple(fc.nat(bytes.length), fc.nat(600), fc.uint8Array({ maxLength: 600 }));
  await fc.assert(
    fc.asyncProperty(splice, ([offset, deletedCount, inserted]) =>
      expectRefusedOrIdentical(
        Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + deletedCount)]),
      ),
    ),
    { seed: SEED, numRuns: 200 },
  );
});

test('well-formed archives with random entries are refused or change nothing', async () => {
  const content = fc.oneof(
    fc.uint8Array({ maxLength: 2000 }),
    fc.json().map((json) => Buffer.from(json)),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(entries)), content, async (name, body) =>
      expectRefusedOrIdentical(await pack({ ...entries, [name]: body })),
    ),
    { seed: SEED, numRuns: 200 },
  );
});
