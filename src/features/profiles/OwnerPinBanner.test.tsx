import { screen, waitFor } from '@testing-library/react-native';

import { choosePin, enterPin, pressButton } from '../../../tests/support/appActions';
import { createFamilyVault, OWNER_PIN } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { renderApp } from '../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { setProfilePin, updateProfile } from '../../core/profiles/manageProfiles';

const NOTICE = /Your profile has no PIN/;

/** One device removes the owner's PIN while the other restricts the member. */
async function openAfterConcurrentChanges(profileName) {
  const family = await createFamilyVault({ hasPins: false });
  await setProfilePin(family.session, family.ownerId, OWNER_PIN);
  const peer = await createJoinedDevice(family, { profilePin: OWNER_PIN });
  await setProfilePin(peer.session, family.ownerId, null);
  await updateProfile(family.session, family.memberId, { canExport: false });
  await syncVaults(peer.vault, family.vault);
  await renderApp(family.services);
  await enterPin();
  await pressButton(new RegExp(`^${profileName}`));
  await screen.findByRole('tab', { name: 'Home' });
}

test('Home tells the owner that a restriction lacks the owner’s PIN', async () => {
  await openAfterConcurrentChanges('Maya');
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('setting the PIN from the notice removes the notice', async () => {
  await openAfterConcurrentChanges('Maya');
  await pressButton('Set PIN');
  await choosePin('Choose your profile PIN', OWNER_PIN);
  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});

test('the restricted member gets no notice', async () => {
  await openAfterConcurrentChanges('Ravi');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a family without PINs or restrictions gets no notice', async () => {
  await renderFamilyApp({ hasPins: false });
  expect(screen.queryByText(NOTICE)).toBeNull();
});
