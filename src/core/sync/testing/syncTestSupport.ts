import { createSyncEndpoint } from '../../../../dev/sample/pairDevices';
import { storeFileContents } from '../../../../dev/sample/storeFileContents';
import { restoreWithCode } from '../../../../tests/support/backups';
import { MEMBER_VALUES } from '../../../../tests/support/createFamilyVault';
import { createPairedVaults, type TestDevice } from '../../../../tests/support/createPairedVaults';
import {
  createTestServices,
  type TestServices,
} from '../../../../tests/support/createTestServices';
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

/** `second` holds an edit that `first` lacks, so an accepted connection would change `first`. */
export async function createDivergedVaults() {
  const { first, second, recordIds, network } = await createPairedVaults({ records: [{}] });
  await patchRecord(second.session, recordIds[0]!, { title: 'Edited' });
  return {
    first,
    second,
    recordId: recordIds[0]!,
    network,
    expectedRows: await dumpVault(first.vault),
  };
}

export async function attachFile(
  session: Session,
  recordId: string,
  bytes: Uint8Array,
  { name, mimeType } = { name: 'policy.pdf', mimeType: 'application/pdf' },
): Promise<Attachment> {
  const attachment = await storeFileContents(session, { name, mimeType, bytes });
  const { attachments } = await getRecord(session, recordId);
  await patchRecord(session, recordId, { attachments: [...attachments, attachment] });
  return attachment;
}

export function createMemberProfile(ownerSession: Session): Promise<string> {
  return createProfile(ownerSession, MEMBER_VALUES);
}

/** Restores a backup with its recovery code on a new device on the network of `services`. */
export async function restoreOnNewDevice(
  { network, clock }: TestServices,
  backupBytes: Uint8Array,
  code: string,
): Promise<TestDevice> {
  const services = createTestServices({ network, timeMs: clock.getTimeMs() });
  services.entitlements.setUnlocked(true);
  const session = await restoreWithCode(services, backupBytes, code);
  return { services, session, vault: session.vault };
}
