import { writeTemporaryFile } from '../../../../dev/fakes/fileContents';
import { createSyncEndpoint } from '../../../../dev/sample/pairDevices';
import type { TestDevice } from '../../../../tests/support/createPairedVaults';
import {
  createTestServices,
  type TestServices,
} from '../../../../tests/support/createTestServices';
import { TEST_PIN } from '../../../../dev/testPin';
import { storeAttachment } from '../../attachments/attachmentStore';
import { readBackupArchive } from '../../backup/archive';
import { prepareRestore } from '../../backup/restore/prepareRestore';
import { restoreBackup } from '../../backup/restore/restoreBackup';
import { createMemorySource } from '../../crypto/chunkedEncryption';
import { createProfile } from '../../profiles/manageProfiles';
import type { Session } from '../../profiles/session';
import { getRecord } from '../../records/readRecords';
import type { Attachment } from '../../records/record';
import { patchRecord } from '../../records/recordStore';
import type { Connection } from '../../services/transport';
import type { Vault } from '../../vault/vault';
import { findDevice } from '../devices';
import { acceptPeerConnection, openPeerConnection, type PeerConnection } from '../peerConnection';
import { syncWithPeer, type SyncOutcome } from '../syncWithPeer';

export function createConnectionPair({ services }: TestDevice): [Connection, Connection] {
  return services.network.createConnectionPair('192.168.1.200', services.transport.host);
}

export async function respondToSync(vault: Vault, connection: Connection): Promise<SyncOutcome> {
  return syncWithPeer(
    vault,
    await acceptPeerConnection(await createSyncEndpoint(vault), connection),
  );
}

export async function openConnection(
  initiator: Vault,
  responder: Vault,
  connection: Connection,
): Promise<PeerConnection> {
  const device = findDevice(initiator, responder.deviceId)!;
  return openPeerConnection(await createSyncEndpoint(initiator), connection, device);
}

/** Both ends of one authenticated connection, after `hello`. */
export async function connectDevices(
  initiator: TestDevice,
  responder: TestDevice,
): Promise<[PeerConnection, PeerConnection]> {
  const [client, server] = createConnectionPair(responder);
  return Promise.all([
    openConnection(initiator.vault, responder.vault, client),
    acceptPeerConnection(await createSyncEndpoint(responder.vault), server),
  ]);
}

/** Every row of the vault, to show that something changed none. */
export async function dumpVault({ database }: Vault): Promise<unknown[]> {
  const tables = ['change_sets', 'entities', 'key_slots', 'attachments', 'local_secrets'];
  return Promise.all(tables.map((table) => database.selectRows(`SELECT * FROM ${table}`)));
}

export async function attachFile(
  session: Session,
  recordId: string,
  bytes: Uint8Array,
): Promise<Attachment> {
  const contents = { name: 'policy.pdf', mimeType: 'application/pdf', bytes };
  const file = await writeTemporaryFile(session.vault.services.fileSystem, contents);
  const attachment = await storeAttachment(session, file);
  const { attachments } = await getRecord(session, recordId);
  await patchRecord(session, recordId, { attachments: [...attachments, attachment] });
  return attachment;
}

export function createMemberProfile(ownerSession: Session): Promise<string> {
  return createProfile(ownerSession, { name: 'Ravi', color: '#128BA5', relationship: 'partner' });
}

/** Restores a backup with its recovery code on a new device on the network of `services`. */
export async function restoreOnNewDevice(
  { network, clock }: TestServices,
  backupBytes: Uint8Array,
  code: string,
): Promise<TestDevice> {
  const services = createTestServices({ network, timeMs: clock.getTimeMs() });
  services.entitlements.setUnlocked(true);
  const archive = await readBackupArchive(services.crypto, createMemorySource(backupBytes));
  const plan = await prepareRestore(services, { archive, session: null, code });
  const session = await restoreBackup(services, plan, { pin: TEST_PIN, ownerPin: TEST_PIN });
  return { services, session, vault: session.vault };
}

/** Lets pending work run until `isDone` holds. The test's own timeout bounds it. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 5));
}
