import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { decryptToTemporaryFile, getAttachmentPath } from '../attachments/attachmentStore';
import { CHUNK_SIZE } from '../crypto/chunkedEncryption';
import { DAY_MS, HOUR_MS } from '../durations';
import { decodeBase64, encodeBase64 } from '../encoding';
import { getProfileLog } from '../profiles/session';
import { readFileBytes } from '../storage/files';
import { attachFile } from '../sync/testing/syncTestSupport';
import { sendShareFile } from './createShare';
import { MAX_RECORD_COUNT } from './limits';
import { planShare } from './planShare';
import { parseShareQrText } from './qrText';
import { getReceivedFilePath } from './receivedShares';
import { getShareStatus, listSentShares, revokeShare } from './sentShares';
import {
  BANK_ACCOUNT,
  createSenderAndRecipient,
  createTestShare,
  importTestShare,
} from './testing/shareTestSupport';

const FULL_SELECTION = { includesSecrets: true, includesAttachments: true };

describe('a package', () => {
  test('delivers the records and the sender’s name to an unpaired vault', async () => {
    const { sender, recipient, recordIds } = await createSenderAndRecipient();

    const share = await importTestShare(
      recipient.session,
      await createTestShare(sender.session, recordIds),
    );

    const { customFields, ...values } = BANK_ACCOUNT;
    expect(share).toMatchObject({ senderName: 'Maya', records: [values] });
    expect(share.records[0].customFields.map(({ value }) => value)).toEqual(
      customFields.map(({ value }) => value),
    );
  });

  test('omits secrets and attachments that were not selected', async () => {
    const { sender, recipient, recordIds } = await createSenderAndRecipient();
    await attachFile(sender.session, recordIds[0], new Uint8Array(10));
    const options = { includesSecrets: false, includesAttachments: false };

    const { records } = await importTestShare(
      recipient.session,
      await createTestShare(sender.session, recordIds, options),
    );

    expect(records[0].fields).toEqual({ institution: 'Harbor Bank' });
    expect(records[0]).toMatchObject({
      customFields: [{ label: 'Branch' }],
      totpSecret: null,
      attachments: [],
    });
  });

  test('delivers an empty file and one of several chunks', async () => {
    const { sender, recipient, recordIds } = await createSenderAndRecipient();
    const contents = [Buffer.alloc(0), Buffer.alloc(2 * CHUNK_SIZE + 5, 'policy text')];
    for (const bytes of contents) await attachFile(sender.session, recordIds[0], bytes);

    const share = await importTestShare(
      recipient.session,
      await createTestShare(sender.session, recordIds),
    );

    const { vault, services } = recipient;
    for (const [index, bytes] of contents.entries()) {
      const attachment = share.records[0].attachments[index];
      const sourcePath = getReceivedFilePath(vault, share, attachment.id);
      const { path } = await decryptToTemporaryFile(vault, attachment, sourcePath);
      expect(bytes.equals(await readFileBytes(services.fileSystem, path))).toBe(true);
    }
  });

  test('holds no plaintext and no key of the vault, even once decrypted', async () => {
    const { sender, recipient, recordIds } = await createSenderAndRecipient();
    const file = await attachFile(sender.session, recordIds[0], Buffer.from('policy text'));
    const keys = [sender.vault.log.key, getProfileLog(sender.session).key, decodeBase64(file.key)];

    const created = await createTestShare(sender.session, recordIds);
    const decrypted = JSON.stringify(await importTestShare(recipient.session, created));

    const texts = ['Joint checking', 'marmalade', 'Maya', 'policy', created.passcode];
    for (const value of [...texts, ...keys]) {
      expect(Buffer.from(created.bytes).includes(value)).toBe(false);
    }
    for (const key of keys) expect(decrypted).not.toContain(encodeBase64(key));
  });

  test('has the planned size, and the same bytes as a file and as QR text', async () => {
    const { session, recordIds } = await createTestVault({ records: [BANK_ACCOUNT] });
    const plan = await planShare(session, { recordIds, ...FULL_SELECTION });

    const { bytes, qrText } = await createTestShare(session, recordIds, { method: 'qr' });

    expect(bytes).toHaveLength(plan.packageSize);
    expect(qrText).toMatch(/^[A-Z0-9:-]+$/);
    expect([...parseShareQrText(qrText)]).toEqual([...bytes]);
  });

  test('omits a file that sync has not delivered, and the plan counts it', async () => {
    const { session, vault, services, recordIds } = await createTestVault({ records: [{}] });
    const { id } = await attachFile(session, recordIds[0], new Uint8Array(10));
    await services.fileSystem.remove(getAttachmentPath(vault, id));

    const plan = await planShare(session, { recordIds, ...FULL_SELECTION });

    expect(plan).toMatchObject({ attachments: [], missingAttachmentCount: 1 });
  });
});

describe('refuses', () => {
  test('a QR code for a package above 1,500 bytes, and records nothing', async () => {
    const { session, recordIds } = await createTestVault({ records: [{}] });
    await attachFile(session, recordIds[0], new Uint8Array(1500));

    await expect(createTestShare(session, recordIds, { method: 'qr' })).rejects.toMatchObject({
      code: 'shareTooLargeForQrCode',
    });
    expect(await listSentShares(session)).toEqual([]);
  });

  test.each([HOUR_MS - 1, 30 * DAY_MS + 1, NaN])('a duration of %d ms', async (durationMs) => {
    const { session, recordIds } = await createTestVault({ records: [{}] });
    await expect(createTestShare(session, recordIds, { durationMs })).rejects.toThrow(RangeError);
  });

  test('too many records', async () => {
    const { session } = await createTestVault();
    const recordIds = Array.from({ length: MAX_RECORD_COUNT + 1 }, (_, index) => String(index));
    await expect(createTestShare(session, recordIds)).rejects.toMatchObject({
      code: 'shareHasTooManyRecords',
    });
  });

  test('a profile without canShare', async () => {
    const family = await createFamilyVault({ member: { canShare: false } });
    await expect(
      createTestShare(await family.openMember(), [family.memberRecordId]),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('a member’s share of another profile’s record', async () => {
    const family = await createFamilyVault();
    await expect(
      createTestShare(await family.openMember(), [family.ownerRecordId]),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test('read-only mode', async () => {
    const { services, recordIds } = await createTestVault({ records: [{}] });
    services.device.isRooted = true;
    await expect(createTestShare(await reopenTestVault(services), recordIds)).rejects.toMatchObject(
      { code: 'readOnly' },
    );
  });
});

describe('the audit trail', () => {
  test('records what was shared, with whom, how and when', async () => {
    const { session, services, recordIds } = await createTestVault({ records: [BANK_ACCOUNT] });

    await sendShareFile(session, await createTestShare(session, recordIds, { method: 'qr' }));

    expect(await listSentShares(session)).toMatchObject([
      {
        records: [{ id: recordIds[0], title: 'Joint checking' }],
        recipientLabel: 'Priya',
        method: 'qr',
        isExported: true,
        createdAt: services.clock.getTimeMs(),
      },
    ]);
  });

  test('gives each share its status', async () => {
    const { session, services, recordIds } = await createTestVault({ records: [{}] });
    await revokeShare(session, (await createTestShare(session, recordIds)).id);
    services.clock.advanceTime(1);
    await createTestShare(session, recordIds);
    services.clock.advanceTime(HOUR_MS);
    await createTestShare(session, recordIds);

    const shares = await listSentShares(session);

    const statuses = shares.map((share) => getShareStatus(share, services.clock.getTimeMs()));
    expect(statuses).toEqual(['active', 'expired', 'revoked']);
  });

  test('of another profile is neither listed nor revocable for a member', async () => {
    const family = await createFamilyVault();
    const { id } = await createTestShare(family.session, [family.ownerRecordId]);

    const member = await family.openMember();

    expect(await listSentShares(member)).toEqual([]);
    await expect(revokeShare(member, id)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('of a member is listed for the owner', async () => {
    const family = await createFamilyVault();
    const { id } = await createTestShare(await family.openMember(), [family.memberRecordId]);

    expect(await listSentShares(await family.openOwner())).toMatchObject([
      { id, profileId: family.memberId },
    ]);
  });
});
