import { screen } from '@testing-library/react-native';

import {
  choosePin,
  enterPin,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  typeInField,
} from '../../../tests/support/appActions';
import { MEMBER_PIN, OWNER_PIN, WRONG_PIN } from '../../../tests/support/createFamilyVault';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { renderUnlockedApp } from '../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { verifyProfilePin } from '../../core/profiles/openProfile';

const NEW_PIN = '918273';

async function openFamily(options) {
  const family = await renderFamilyApp(options);
  await pressButton('Settings');
  await pressButton(/^Family/);
  return family;
}

async function openMemberDetail(options) {
  const family = await openFamily(options);
  await pressButton(/^Ravi/);
  return family;
}

async function openOwnDetailAsMember(options) {
  const family = await renderFamilyApp({ ...options, profileName: 'Ravi' });
  await pressButton('Settings');
  await pressButton(/^Ravi/);
  return family;
}

async function verifyNewMemberPin({ services, memberId }) {
  const { vault } = await reopenTestVault(services, { profilePin: OWNER_PIN });
  return verifyProfilePin(vault, memberId, NEW_PIN);
}

describe('the owner', () => {
  test('adds a child', async () => {
    await openFamily();
    await pressButton('Add a family member');
    await typeInField('Name', 'Anya');
    await pressButton('Add');
    await screen.findByText('Permissions');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Anya, Child/ })).toBeOnTheScreen();
  });

  test('reaches the form for a first member from Home', async () => {
    await renderUnlockedApp();
    await pressButton(/family profiles$/);
    await pressButton('Add a family member');
    expect(await screen.findByText('New profile')).toBeOnTheScreen();
  });

  test('keeps the draft through the purchase at the free limit', async () => {
    const { services } = await openFamily();
    services.entitlements.setUnlocked(false);
    await pressButton('Add a family member');
    await typeInField('Name', 'Anya');
    await pressButton('Add');
    await pressButton('Buy once');
    await pressButton('Done');
    await pressButton('Add');
    expect(await screen.findByText('Anya was added')).toBeOnTheScreen();
  });

  test('renames a profile', async () => {
    await openMemberDetail();
    await pressButton('Edit');
    await typeInField('Name', 'Ravi R');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Ravi R' })).toBeOnTheScreen();
  });

  test('is told when a name is taken', async () => {
    await openMemberDetail();
    await pressButton('Edit');
    await typeInField('Name', 'maya');
    await pressButton('Save');
    expect(await screen.findByText(/Another profile has this name/)).toBeOnTheScreen();
  });

  test('is guided to their own PIN before revoking a permission', async () => {
    await openMemberDetail({ hasPins: false });
    await pressSwitch(/^Export records/);
    await pressButton('Set my PIN');
    await choosePin('Choose your profile PIN', OWNER_PIN);
    expect(await screen.findByRole('switch', { name: /^Export records/ })).not.toBeChecked();
  });

  test('is guided to their own PIN before a member gets one', async () => {
    await openMemberDetail({ hasPins: false });
    await pressButton('Set a PIN');
    await pressButton('Set my PIN');
    await choosePin('Choose your profile PIN', OWNER_PIN);
    await choosePin('Choose Ravi’s PIN', MEMBER_PIN);
    expect(await screen.findByText('Reset PIN')).toBeOnTheScreen();
  });

  test('resets a member’s PIN without knowing it', async () => {
    const family = await openMemberDetail();
    await pressButton('Reset PIN');
    await choosePin('Choose Ravi’s PIN', NEW_PIN);
    await screen.findByText('Profile PIN saved');
    expect(await verifyNewMemberPin(family)).toEqual({ status: 'correct' });
  });

  test('deletes a profile after seeing its record and file counts', async () => {
    await openMemberDetail();
    await pressButton('Delete profile');
    await screen.findByText('1 record');
    await screen.findByText('1 attached file');
    await pressButton('Delete for good');
    await screen.findByRole('button', { name: /^Maya, Owner/ });
    expect(screen.queryByRole('button', { name: /^Ravi/ })).toBeNull();
  });

  test('moves a record to another profile', async () => {
    await renderFamilyApp();
    await openTab('Records');
    await pressButton(/^Loans/);
    await pressButton(/^Mortgage/);
    await pressButton('Move to another profile');
    await pressRadio(/Ravi/);
    await pressButton('Move');
    expect(await screen.findByText('This record is in Ravi’s profile.')).toBeOnTheScreen();
  });

  test('can change nothing in read-only mode', async () => {
    await openMemberDetail({ isRooted: true });
    expect(await screen.findByRole('switch', { name: /^Edit records/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reset PIN' })).toBeDisabled();
    expect(screen.queryByText('Delete profile')).toBeNull();
  });
});

describe('a member', () => {
  test('sees a free record count that includes the owner’s records', async () => {
    const { services } = await renderFamilyApp({ profileName: 'Ravi' });
    services.entitlements.setUnlocked(false);
    await pressButton('Settings');
    expect(await screen.findByText('2 of 25 free records used')).toBeOnTheScreen();
  });

  test('changes their PIN after entering the current one', async () => {
    const family = await openOwnDetailAsMember();
    await pressButton('Change profile PIN');
    await enterPin(MEMBER_PIN);
    await choosePin('Choose your profile PIN', NEW_PIN);
    await screen.findByText('Profile PIN saved');
    expect(await verifyNewMemberPin(family)).toEqual({ status: 'correct' });
  });

  test('removes their PIN after entering it', async () => {
    await openOwnDetailAsMember();
    await pressButton('Remove PIN');
    await enterPin(MEMBER_PIN);
    expect(await screen.findByText('Set a PIN')).toBeOnTheScreen();
  });

  test('is returned to the picker after five wrong current PINs', async () => {
    await openOwnDetailAsMember();
    await pressButton('Change profile PIN');
    for (let attempt = 1; attempt <= 5; attempt++) await enterPin(WRONG_PIN);
    expect(await screen.findByText('Who’s using Kinfolio?')).toBeOnTheScreen();
  });

  test('is told that the owner needs a PIN first', async () => {
    await openOwnDetailAsMember({ hasPins: false });
    expect(await screen.findByText(/Ask Maya to set one/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set a PIN' })).toBeDisabled();
  });
});
