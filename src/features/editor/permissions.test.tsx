import { act, screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, typeInField } from '../../../tests/support/appActions';
import { MEMBER_VALUES, OWNER_PIN } from '../../../tests/support/createFamilyVault';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { openNewRecord } from '../../../tests/support/editorActions';
import { renderApp } from '../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { createProfile, setProfilePin, updateProfile } from '../../core/profiles/manageProfiles';
import * as navigationModule from '../../state/navigation';
import * as runtimeModule from '../../state/runtime';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['read-only mode', { isRooted: true }, /read-only on this device/],
  [
    'a profile that cannot edit',
    { profileName: 'Ravi', member: { canEdit: false } },
    /can only view its records/,
  ],
] as const)('%s', (_description, options, expectedMessage) => {
  test('is not offered a new record', async () => {
    await renderFamilyApp(options);

    await openTab('Records');
    await screen.findByRole('button', { name: /^Trash/ });

    expect(screen.queryByRole('button', { name: /^Add (a )?record/ })).toBeNull();
  });

  test('gets the reason instead of the form', async () => {
    const useAppNavigation = jest.spyOn(navigationModule, 'useAppNavigation');
    const { memberRecordId } = await renderFamilyApp(options);
    const navigation = useAppNavigation.mock.results.at(-1)!.value;

    // No control leads here, so the test navigates by route name.
    await act(async () => navigation.navigate('RecordEditor', { recordId: memberRecordId }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('when sync withdraws the permission to edit', () => {
  /** Opens Ravi's profile, and returns the function that withdraws his permission. */
  async function renderMemberApp() {
    const { first, second } = await createPairedVaults();
    await setProfilePin(second.session, second.session.profileId, OWNER_PIN);
    const memberId = await createProfile(second.session, MEMBER_VALUES);
    await syncVaults(second.vault, first.vault);
    const createRuntime = jest.spyOn(runtimeModule, 'createRuntime');
    await renderApp(first.services);
    await enterPin();
    await pressButton(/^Ravi/);
    await openTab('Home');
    const { vault } = createRuntime.mock.results.at(-1)!.value;
    return async () => {
      await updateProfile(second.session, memberId, { canEdit: false });
      await act(() => syncVaults(second.vault, vault));
    };
  }

  test('the choice of category gives way to the reason', async () => {
    const withdrawPermission = await renderMemberApp();
    await pressButton('Add record');

    await withdrawPermission();

    expect(await screen.findByText(/can only view its records/)).toBeOnTheScreen();
  });

  test('an open form keeps its text, and Save says why it fails', async () => {
    const withdrawPermission = await renderMemberApp();
    await openNewRecord('Bank account');
    await typeInField('Title', 'Everyday');

    await withdrawPermission();
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Not saved.*isn’t allowed/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Everyday');
  });
});
