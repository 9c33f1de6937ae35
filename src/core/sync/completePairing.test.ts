import { linkDevices, pairDevices, toPairingDevice } from '../../../dev/sample/pairDevices';
import { openOwnerSession } from '../../../dev/sample/openOwnerSession';
import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
  type TestDevice,
} from '../../../tests/support/createPairedVaults';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { listSummaries } from '../records/readRecords';
import { inspectVault } from '../vault/vaultStatus';
import { completePairing, joinVault } from './completePairing';
import { listPeerDevices, removeDevice } from './devices';
import { cancelPairing, connectWithPairingCode, PAIRING_TIMEOUT_MS } from './pairingLink';
import { PairingOffer } from './PairingOffer';
import { createMemberProfile, dumpVault } from './testing/syncTestSupport';

function createJoiningDevice({ services: { network } }: TestDevice) {
  return { services: createTestServices({ network }), session: null, deviceName: 'Tablet' };
}

async function linkJoiningDevice() {
  const owner = await createTestVault({ records: [{ title: 'Joint checking' }] });
  const joining = createJoiningDevice(owner);
  const [ownerLink, joiningLink] = await linkDevices(toPairingDevice(owner.session), joining);
  return { owner, joining, ownerLink, joiningLink };
}

test('gives a joining device the records, under its own PIN', async () => {
  const { joining, ownerLink, joiningLink } = await linkJoiningDevice();
  await Promise.all([joinVault(joiningLink, '246813'), completePairing(ownerLink)]);

  await joining.services.restartProcess();
  const session = await openOwnerSession(joining.services, { pin: '246813' });

  expect(listSummaries(session, 'profile')).toMatchObject([{ title: 'Joint checking' }]);
});

test('pairs when the device that holds the vault is the one that scans', async () => {
  const owner = await createTestVault();
  const [joiningLink, ownerLink] = await linkDevices(
    createJoiningDevice(owner),
    toPairingDevice(owner.session),
  );

  const [vault] = await Promise.all([joinVault(joiningLink, '246813'), completePairing(ownerLink)]);

  expect(listPeerDevices(owner.vault)).toMatchObject([{ id: vault.deviceId, name: 'Tablet' }]);
  expect(listPeerDevices(vault)).toMatchObject([
    { id: owner.vault.deviceId, name: 'Maya’s phone' },
  ]);
});

test('sends nothing until the owner confirms, whatever the other device sends', async () => {
  const { owner, ownerLink, joiningLink } = await linkJoiningDevice();
  const { network, transport } = owner.services;
  network.capturedChunks.length = 0;

  await joiningLink.channel.sendMessage({ type: 'confirm' });
  await ownerLink.peerConfirmation;

  expect(network.capturedChunks.filter(({ sourceHost }) => sourceHost === transport.host)).toEqual(
    [],
  );
});

test('changes neither device when the owner says that the digits differ', async () => {
  const { owner, joining, ownerLink, joiningLink } = await linkJoiningDevice();
  const expectedRows = await dumpVault(owner.vault);

  await cancelPairing(ownerLink);

  await expect(joinVault(joiningLink, '246813')).rejects.toMatchObject({
    code: 'pairingCancelled',
  });
  expect(await dumpVault(owner.vault)).toEqual(expectedRows);
  expect(await inspectVault(joining.services)).toMatchObject({ state: 'empty' });
});

test('sends no key when the peer confirms just after the owner cancelled', async () => {
  const { ownerLink, joiningLink } = await linkJoiningDevice();
  const pairing = completePairing(ownerLink);
  await joiningLink.peerConfirmation;

  await cancelPairing(ownerLink);
  await joiningLink.channel.sendMessage({ type: 'confirm' });

  await expect(pairing).rejects.toMatchObject({ code: 'connectionLost' });
});

test('ends a pairing that nobody confirms', async () => {
  const { owner, ownerLink } = await linkJoiningDevice();
  owner.services.clock.advanceTime(PAIRING_TIMEOUT_MS);
  await expect(completePairing(ownerLink)).rejects.toMatchObject({ code: 'timeout' });
});

test('leaves no vault and no paired device when the transfer drops', async () => {
  const { owner, joining, ownerLink, joiningLink } = await linkJoiningDevice();
  owner.services.network.dropConnectionsAfter(1_000);

  const results = await Promise.allSettled([
    joinVault(joiningLink, '246813'),
    completePairing(ownerLink),
  ]);

  expect(results).toMatchObject(Array(2).fill({ reason: { code: 'connectionLost' } }));
  expect(listPeerDevices(owner.vault)).toEqual([]);
  expect(await inspectVault(joining.services)).toMatchObject({ state: 'empty' });
});

test('tells both devices when their vaults differ, and changes neither', async () => {
  const first = await createTestVault();
  const second = await createTestVault({ network: first.services.network });
  const expectedRows = [await dumpVault(first.vault), await dumpVault(second.vault)];
  const offer = await PairingOffer.open(toPairingDevice(first.session));

  const results = await Promise.allSettled([
    offer.link,
    connectWithPairingCode(toPairingDevice(second.session), offer.codeText),
  ]);

  expect(results).toMatchObject(Array(2).fill({ reason: { code: 'differentVault' } }));
  expect([await dumpVault(first.vault), await dumpVault(second.vault)]).toEqual(expectedRows);
});

test('refuses to pair two devices without a vault', async () => {
  const owner = await createTestVault();
  await expect(
    linkDevices(createJoiningDevice(owner), createJoiningDevice(owner)),
  ).rejects.toMatchObject({ code: 'noVault' });
});

test('refuses to let a member add a device', async () => {
  const owner = await createTestVault();
  const member = await createJoinedDevice(owner, {
    profileId: await createMemberProfile(owner.session),
  });
  await expect(
    linkDevices(toPairingDevice(member.session), createJoiningDevice(owner)),
  ).rejects.toMatchObject({ code: 'ownerRequired' });
});

test('readmits a removed device with the owner on one side only', async () => {
  const owner = await createTestVault();
  const member = await createJoinedDevice(owner, {
    profileId: await createMemberProfile(owner.session),
  });
  await removeDevice(owner.session, member.vault.deviceId);

  await pairDevices(member.session, owner.session);

  await expect(syncVaults(member.vault, owner.vault)).resolves.toMatchObject({
    deviceId: owner.vault.deviceId,
  });
});

test('keeps earlier pairings when a device pairs with another', async () => {
  const { first, second } = await createPairedVaults();
  await createJoinedDevice(first);
  await expect(syncVaults(second.vault, first.vault)).resolves.toMatchObject({
    deviceId: first.vault.deviceId,
  });
});
