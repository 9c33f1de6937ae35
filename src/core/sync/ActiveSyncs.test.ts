import { createPairedVaults } from '../../../tests/support/createPairedVaults';
import { ActiveSyncs } from './ActiveSyncs';
import { connectDevices } from './testing/syncTestSupport';

test('keeps, of two simultaneous connections, the one that the lower id started', async () => {
  const { first, second } = await createPairedVaults();
  const [lower, higher] =
    first.vault.deviceId < second.vault.deviceId ? [first, second] : [second, first];
  const [lowerClient, higherServer] = await connectDevices(lower, higher);
  const [higherClient, lowerServer] = await connectDevices(higher, lower);
  const [lowerSyncs, higherSyncs] = [new ActiveSyncs(lower.vault), new ActiveSyncs(higher.vault)];

  const results = await Promise.allSettled([
    lowerSyncs.runSync(lowerClient, jest.fn()),
    higherSyncs.runSync(higherClient, jest.fn()),
    lowerSyncs.runSync(lowerServer, jest.fn()),
    higherSyncs.runSync(higherServer, jest.fn()),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
});
