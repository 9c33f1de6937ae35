import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import { createTestRecordValues } from '../../../tests/support/createTestVault';
import { decodeUtf8 } from '../encoding';
import { getRecord, listSummaries } from '../records/readRecords';
import { createRecord, patchRecord } from '../records/recordStore';
import { readLastSync } from './syncResults';

test('keeps edits to different fields of one record', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{ value: '1' }] });
  await patchRecord(first.session, recordIds[0], { title: 'Joint checking' });
  await patchRecord(second.session, recordIds[0], { value: '250' });

  await syncVaults(first.vault, second.vault);

  for (const { session } of [first, second]) {
    expect(await getRecord(session, recordIds[0])).toMatchObject({
      title: 'Joint checking',
      value: '250',
    });
  }
});

test('stores the time, the peer and the counts of the last sync', async () => {
  const { first, second } = await createPairedVaults();
  await createRecord(second.session, createTestRecordValues());
  first.services.clock.advanceTime(60_000);

  await syncVaults(first.vault, second.vault);

  expect(await readLastSync(first.vault)).toMatchObject({
    deviceName: 'Ravi’s phone',
    syncedAt: first.services.clock.getTimeMs(),
    receivedCount: 1,
    sentCount: 0,
  });
});

test('relays changes to a third device through the second', async () => {
  const { first, second } = await createPairedVaults();
  const third = await createJoinedDevice(second);
  await createRecord(first.session, createTestRecordValues({ title: 'Relayed' }));

  await syncVaults(first.vault, second.vault);
  await syncVaults(second.vault, third.vault);

  expect(listSummaries(third.session, 'profile')).toMatchObject([{ title: 'Relayed' }]);
});

test('puts no record text, name or vault id on the network', async () => {
  const { first, second, recordIds, network } = await createPairedVaults({
    records: [{ title: 'Harbor savings' }],
  });
  await patchRecord(second.session, recordIds[0], { fields: { notes: 'Behind the clock' } });
  await syncVaults(first.vault, second.vault);

  const capturedText = decodeUtf8(network.getCapturedBytes());

  for (const text of [
    'Harbor',
    'Behind',
    'Maya',
    'Ravi',
    'hello',
    first.vault.vaultId,
    recordIds[0],
  ]) {
    expect(capturedText).not.toContain(text);
  }
});

test('moves under 2 KB when nothing changed', async () => {
  const { first, second, network } = await createPairedVaults({ records: [{}, {}, {}] });
  network.capturedChunks.length = 0;

  await syncVaults(first.vault, second.vault);

  expect(network.getCapturedBytes().length).toBeLessThan(2_000);
});
