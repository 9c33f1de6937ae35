import fc from 'fast-check';

import { cloneTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { createMemorySource, getEncryptedSize } from '../crypto/chunkedEncryption';
import { DAY_MS, HOUR_MS } from '../durations';
import { concatBytes, encodeJson } from '../encoding';
import { DomainError } from '../errors';
import { attachFile, dumpVault } from '../sync/testing/syncTestSupport';
import { compressBytes } from './compression';
import { encodeHeader, HEADER_SIZE, readHeader } from './header';
import { inspectPackage } from './importShare';
import { MAX_PACKAGE_BYTES } from './limits';
import { formatPasscode } from './passcode';
import { deleteEndedShares, listReceivedShares } from './receivedShares';
import {
  createSenderAndRecipient,
  createTestShare,
  importTestShare,
  listStoredCopies,
} from './testing/shareTestSupport';
import { writePackage } from './writePackage';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const DAMAGED = { code: 'shareDamaged' };

async function createPackageWithFile() {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  await attachFile(sender.session, recordIds[0], new Uint8Array(300));
  return { sender, recipient, created: await createTestShare(sender.session, recordIds) };
}

describe('refuses, and changes nothing:', () => {
  let context;
  let rowsBefore;

  beforeAll(async () => {
    context = await createPackageWithFile();
    rowsBefore = await dumpVault(context.recipient.vault);
  });

  afterEach(async () => {
    expect(await dumpVault(context.recipient.vault)).toEqual(rowsBefore);
    expect(await listStoredCopies(context.recipient.vault)).toEqual([]);
  });

  function importWithOverrides(overrides) {
    return importTestShare(context.recipient.session, { ...context.created, ...overrides });
  }

  /** Rewrites header fields with a valid checksum. */
  async function importWithHeader(getChanges) {
    const { crypto } = context.sender.services;
    const { bytes } = context.created;
    const header = await readHeader(crypto, createMemorySource(bytes));
    const changed = encodeHeader(crypto, { ...header, ...getChanges(header) });
    return importWithOverrides({
      bytes: concatBytes([changed.bytes, bytes.subarray(HEADER_SIZE)]),
    });
  }

  /** Encrypts any bytes as the manifest of an authentic package. */
  async function importWithManifest(json) {
    const { vault, services } = context.sender;
    const compressedManifest = await compressBytes(json);
    const packageSize = HEADER_SIZE + getEncryptedSize(compressedManifest.length);
    const createdAt = services.clock.getTimeMs();
    const parts = [];
    await writePackage(
      vault,
      { compressedManifest, attachments: [], packageSize },
      { passcode: context.created.passcode, createdAt, expiresAt: createdAt + HOUR_MS },
      (part) => void parts.push(part),
    );
    return importWithOverrides({ bytes: concatBytes(parts) });
  }

  test.each([
    ['AAAA BBBB CCCC', 'wrongPasscode'],
    ['AAAA', 'wrongPasscodeLength'],
  ])('the passcode %s', async (passcode, code) => {
    await expect(importWithOverrides({ passcode })).rejects.toMatchObject({ code });
  });

  test('a changed expiresAt', async () => {
    await expect(
      importWithHeader(({ expiresAt }) => ({ expiresAt: expiresAt + DAY_MS })),
    ).rejects.toMatchObject(DAMAGED);
  });

  test.each([1, 2_000_001, 2 ** 32 - 1])('%d iterations', async (iterations) => {
    await expect(
      importWithHeader(({ kdf }) => ({ kdf: { ...kdf, iterations } })),
    ).rejects.toMatchObject(DAMAGED);
  });

  test.each([0, 2 ** 32 - 1])('a manifestSize of %d', async (manifestSize) => {
    await expect(importWithHeader(() => ({ manifestSize }))).rejects.toMatchObject(DAMAGED);
  });

  test('a newer format version', async () => {
    const bytes = Uint8Array.from(context.created.bytes);
    bytes[4] = 2;
    await expect(importWithOverrides({ bytes })).rejects.toMatchObject({ code: 'newerFormat' });
  });

  test('a package above the size limit', async () => {
    const source = { ...createMemorySource(context.created.bytes), size: MAX_PACKAGE_BYTES + 1 };
    await expect(inspectPackage(context.recipient.session, source)).rejects.toMatchObject({
      code: 'shareTooLarge',
    });
  });

  test('any changed byte after the version, as damage', () => {
    const { length } = context.created.bytes;
    const mutation = [fc.integer({ min: 5, max: length - 1 }), fc.integer({ min: 1, max: 255 })];
    return fc.assert(
      fc.asyncProperty(...mutation, async (index, mask) => {
        const bytes = Uint8Array.from(context.created.bytes);
        bytes[index] ^= mask;
        await expect(importWithOverrides({ bytes })).rejects.toMatchObject(DAMAGED);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any truncation, as damage', () => {
    const { bytes } = context.created;
    return fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: bytes.length - 1 }), (length) =>
        expect(importWithOverrides({ bytes: bytes.subarray(0, length) })).rejects.toMatchObject(
          DAMAGED,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('random bytes, alone or after a valid start', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(5), fc.uint8Array({ size: 'medium' }), async (length, random) => {
        const bytes = concatBytes([context.created.bytes.subarray(0, length), random]);
        await expect(importWithOverrides({ bytes })).rejects.toBeInstanceOf(DomainError);
      }),
      PROPERTY_OPTIONS,
    ));

  test.each([
    ['an unknown category', { category: 'yacht' }],
    ['an invalid amount', { value: '1e999', currency: 'USD' }],
    ['a field that is not text', { fields: { institution: {} } }],
    ['a file that is absent', { attachments: [{ name: 'a', mimeType: 'a/b', size: 5 }] }],
  ])('an authentic manifest with %s', async (_name, overrides) => {
    const lists = { customFields: [], tags: [], attachments: [] };
    const record = { category: 'bankAccount', title: 'A', fields: {}, ...lists, ...overrides };
    const manifest = { senderName: 'Maya', includesSecrets: true, records: [record] };
    await expect(importWithManifest(encodeJson(manifest))).rejects.toMatchObject(DAMAGED);
  });
});

test('accepts the passcode in lower case and in groups', async () => {
  const { recipient, created } = await createPackageWithFile();
  const passcode = formatPasscode(created.passcode).toLowerCase();

  await importTestShare(recipient.session, { ...created, passcode });

  expect(await listReceivedShares(recipient.session)).toHaveLength(1);
});

test('refuses a package that is already imported', async () => {
  const { recipient, created } = await createPackageWithFile();
  await importTestShare(recipient.session, created);

  await expect(importTestShare(recipient.session, created)).rejects.toMatchObject({
    code: 'shareAlreadyImported',
  });
});

test('a crash at any write leaves the whole copy or none of it', async () => {
  const { recipient, created } = await createPackageWithFile();
  await recipient.services.restartProcess();

  await failEachWrite({
    mode: 'crash',
    setUp: () => cloneTestVault(recipient.services),
    runOperation: ({ session }) => importTestShare(session, created),
    async verify({ services }) {
      const session = await reopenTestVault(services);
      await deleteEndedShares(session.vault);
      const shares = await listReceivedShares(session);
      expect(await listStoredCopies(session.vault)).toHaveLength(2 * shares.length);
    },
  });
});
