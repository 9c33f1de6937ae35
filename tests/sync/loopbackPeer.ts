// The second process of loopback.test.ts. It joins the vault, edits a record and syncs it back.
import { createBenchServices } from '../../bench/fixture';
import { createSyncEndpoint } from '../../dev/sample/pairDevices';
import { TEST_PIN } from '../../dev/testPin';
import { createNodeTransport } from '../../src/adapters/node/transport';
import { openProfile } from '../../src/core/profiles/openProfile';
import { getOwnerProfile } from '../../src/core/profiles/profile';
import { getRecord } from '../../src/core/records/readRecords';
import { patchRecord } from '../../src/core/records/recordStore';
import { joinVault } from '../../src/core/sync/completePairing';
import { listPeerDevices } from '../../src/core/sync/devices';
import { connectToAddress } from '../../src/core/sync/handshake';
import { connectWithPairingCode } from '../../src/core/sync/pairingLink';
import { openPeerConnection } from '../../src/core/sync/peerConnection';
import { syncWithPeer } from '../../src/core/sync/syncWithPeer';

export interface PeerTask {
  directory: string;
  codeText: string;
  syncPort: number;
  recordId: string;
}

async function runPeer({ directory, codeText, syncPort, recordId }: PeerTask): Promise<void> {
  const host = '127.0.0.1';
  const services = { ...createBenchServices(directory), transport: createNodeTransport(host) };
  const link = await connectWithPairingCode(
    { services, session: null, deviceName: 'Peer' },
    codeText,
  );
  const vault = await joinVault(link, TEST_PIN);
  const opened = await openProfile(vault, getOwnerProfile(vault).id);
  if (opened.status !== 'opened') throw new Error(`openProfile returned ${opened.status}`);

  await patchRecord(opened.session, recordId, { value: '250' });
  const endpoint = await createSyncEndpoint(vault);
  const connection = await connectToAddress(services, { host, port: syncPort });
  await syncWithPeer(
    vault,
    await openPeerConnection(endpoint, connection, listPeerDevices(vault)[0]!),
  );
  console.log(JSON.stringify(await getRecord(opened.session, recordId)));
}

void runPeer(JSON.parse(process.argv[2]!) as PeerTask);
