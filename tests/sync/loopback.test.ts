import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createNodeTransport } from '../../src/adapters/node/transport';
import { readRecordHistory } from '../../src/core/records/history';
import { getRecord } from '../../src/core/records/readRecords';
import { patchRecord } from '../../src/core/records/recordStore';
import type { Connection } from '../../src/core/services/transport';
import { completePairing } from '../../src/core/sync/completePairing';
import { PairingOffer } from '../../src/core/sync/PairingOffer';
import { respondToSync } from '../../src/core/sync/testing/syncTestSupport';
import { createTestServices } from '../support/createTestServices';
import { createTestVault } from '../support/createTestVault';
import type { PeerTask } from './loopbackPeer';

async function runPeerProcess(task: PeerTask): Promise<unknown> {
  const args = ['--import', 'tsx', join(__dirname, 'loopbackPeer.ts'), JSON.stringify(task)];
  return JSON.parse((await promisify(execFile)(process.execPath, args)).stdout);
}

test('two processes pair over loopback TCP and merge edits to different fields', async () => {
  const { services, session, vault, recordIds } = await createTestVault({
    records: [{ value: '1' }],
  });
  const [recordId] = recordIds;
  const transport = createNodeTransport('127.0.0.1');
  const offer = await PairingOffer.open({
    services: { ...services, transport },
    session,
    deviceName: 'Host',
  });
  let acceptConnection: (connection: Connection) => void;
  const syncConnection = new Promise<Connection>((resolve) => (acceptConnection = resolve));
  const listener = await transport.listen(0, (connection) => acceptConnection(connection));

  async function runHost() {
    await completePairing(await offer.link);
    await patchRecord(session, recordId, { title: 'Joint checking' });
    await respondToSync(vault, await syncConnection);
  }
  const directory = createTestServices().rootDirectory;
  const [peerRecord] = await Promise.all([
    runPeerProcess({ directory, codeText: offer.codeText, syncPort: listener.port, recordId }),
    runHost(),
  ]).finally(() => Promise.all([offer.close(), listener.close()]));

  expect(peerRecord).toMatchObject({ title: 'Joint checking', value: '250' });
  expect(await getRecord(session, recordId)).toEqual(peerRecord);
  const history = await readRecordHistory(session, recordId, 'en-US');
  expect(history.flatMap(({ changes }) => changes.map(({ label }) => label)).sort()).toEqual([
    'Balance',
    'Title',
  ]);
});
