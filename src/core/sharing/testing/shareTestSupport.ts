import { createTestVault, type TestRecord } from '../../../../tests/support/createTestVault';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { createMemorySource } from '../../crypto/chunkedEncryption';
import { HOUR_MS } from '../../durations';
import type { Session } from '../../profiles/session';
import { readFileBytes } from '../../storage/files';
import type { Vault } from '../../vault/vault';
import { createShare, type CreatedShare, type ShareRequest } from '../createShare';
import { importShare, inspectPackage } from '../importShare';
import type { ReceivedShare } from '../receivedShares';

export const BANK_ACCOUNT: TestRecord = {
  title: 'Joint checking',
  value: '1200.50',
  fields: { institution: 'Harbor Bank', accountNumber: '000123456789' },
  customFields: [
    { id: 'branch', label: 'Branch', value: 'Elm Street', isSecret: false },
    { id: 'word', label: 'Phone word', value: 'marmalade', isSecret: true },
  ],
  tags: ['household'],
  totpSecret: 'JBSWY3DPEHPK3PXP',
};

interface TestPackage {
  bytes: Uint8Array;
  passcode: string;
}

type TestVault = Awaited<ReturnType<typeof createTestVault>>;

/** A one-hour share by file, with secrets and attachments unless `overrides` say otherwise. */
export async function createTestShare(
  session: Session,
  recordIds: string[],
  overrides: Partial<ShareRequest> = {},
): Promise<CreatedShare & TestPackage & { id: string }> {
  const created = await createShare(session, {
    recordIds,
    recipientLabel: 'Priya',
    durationMs: HOUR_MS,
    method: 'file',
    includesSecrets: true,
    includesAttachments: true,
    ...overrides,
  });
  const bytes = await readFileBytes(session.vault.services.fileSystem, created.path);
  return { ...created, bytes, id: created.share.id, passcode: created.share.passcode };
}

export async function importTestShare(
  session: Session,
  { bytes, passcode }: TestPackage,
): Promise<ReceivedShare> {
  return importShare(session, await inspectPackage(session, createMemorySource(bytes)), passcode);
}

/** Two unrelated vaults. Maya's holds `BANK_ACCOUNT`. */
export async function createSenderAndRecipient(): Promise<{
  sender: TestVault;
  recipient: TestVault;
  recordIds: string[];
}> {
  const sender = await createTestVault({ ownerName: 'Maya', records: [BANK_ACCOUNT] });
  const recipient = await createTestVault({ ownerName: 'Priya' });
  return { sender, recipient, recordIds: sender.recordIds };
}

/** The names of the database rows and directories that hold received copies, in any profile. */
export async function listStoredCopies({
  database,
  directory,
  services,
}: Vault): Promise<string[]> {
  const rows = await database.selectRows<{ name: string }>(
    "SELECT name FROM local_secrets WHERE name LIKE 'receivedShare/%'",
  );
  const directories = await services.fileSystem.listDirectory(`${directory}/shares`);
  return [...rows, ...directories].map(({ name }) => name);
}

export function waitUntilCopiesDeleted(vault: Vault): Promise<void> {
  return waitUntil(async () => (await listStoredCopies(vault)).length === 0);
}
