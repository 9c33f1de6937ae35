import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterPin, pressButton } from '../../../../tests/support/appActions';
import { createTestRecordValues, createTestVault } from '../../../../tests/support/createTestVault';
import { renderApp, renderUnlockedApp } from '../../../../tests/support/renderApp';
import { createProfile, setProfilePin } from '../../../core/profiles/manageProfiles';
import { writeRecords } from '../../../core/records/recordStore';
import { LOGIN, openLogin } from '../testing/recordActions';

const OWNER_PIN = '905173';

/** Anya owns the login, and may neither edit nor share. */
async function renderProfilePicker() {
  const { services, session } = await createTestVault();
  await setProfilePin(session, session.profileId, OWNER_PIN);
  const profileId = await createProfile(session, {
    name: 'Anya',
    color: '#128BA5',
    relationship: 'child',
    canEdit: false,
    canShare: false,
  });
  await writeRecords(session, (writer) =>
    writer.createRecords([createTestRecordValues(LOGIN)], { profileId }),
  );
  await renderApp(services);
  await enterPin();
}

test('a profile that cannot edit or share gets none of those controls', async () => {
  await renderProfilePicker();
  await pressButton(/Anya/);

  await openLogin();

  expect(screen.queryByRole('button', { name: /^(Edit|Share|Delete record|Move to)/ })).toBeNull();
});

test('the owner is told whose record is open, and can move it', async () => {
  await renderProfilePicker();
  await pressButton(/Maya/);
  await enterPin(OWNER_PIN);
  await pressButton('Search');
  await pressButton('Whole family');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search records'), 'email'));

  await pressButton(/Personal email/);

  expect(await screen.findByText('This record is in Anya’s profile.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move to another profile' })).toBeOnTheScreen();
});

test('a vault with one profile does not offer to move a record', async () => {
  await renderUnlockedApp({ records: [LOGIN] });

  await openLogin();

  expect(screen.queryByText('Move to another profile')).toBeNull();
});
