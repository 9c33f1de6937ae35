import { enterPin, pressButton } from '../../../tests/support/appActions';
import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice } from '../../../tests/support/createPairedVaults';
import { renderApps } from '../../../tests/support/renderApp';
import { deleteProfile } from '../../core/profiles/manageProfiles';

test('an open profile closes when sync delivers its deletion', async () => {
  const family = await createFamilyVault({ hasPins: false });
  const peer = await createJoinedDevice(family);
  await deleteProfile(family.session, family.memberId);
  const apps = await renderApps([family.services, peer.services]);
  const [ownerScreen, memberScreen] = apps.map(({ screen }) => screen);
  await enterPin(undefined, memberScreen);
  await pressButton(/^Ravi/, memberScreen);
  await pressButton('Settings', memberScreen);

  await enterPin(undefined, ownerScreen);

  await memberScreen.findByText('Who’s using Kinfolio?');
  expect(memberScreen.queryByText('Ravi')).toBeNull();
});
