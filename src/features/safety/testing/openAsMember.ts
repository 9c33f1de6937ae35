import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from '../../../../tests/support/appActions';
import {
  createTestRecordValues,
  createTestVault,
  type TestRecord,
} from '../../../../tests/support/createTestVault';
import { renderApp } from '../../../../tests/support/renderApp';
import { createProfile, setProfilePin } from '../../../core/profiles/manageProfiles';
import { writeRecords } from '../../../core/records/recordStore';

/** Opens the profile of Ravi, who cannot export, in a vault whose owner has `ownerRecords`. */
export async function openAsMember(ownerRecords: TestRecord[] = []) {
  const { services, session } = await createTestVault({ records: ownerRecords });
  await setProfilePin(session, session.profileId, '246802');
  const profileId = await createProfile(session, {
    name: 'Ravi',
    color: '#128BA5',
    relationship: 'partner',
    canExport: false,
  });
  const values = createTestRecordValues({ title: 'Ravi’s savings' });
  await writeRecords(session, (writer) => writer.createRecords([values], { profileId }));
  await renderApp(services);
  await enterPin();
  await pressButton(/Ravi/);
  await screen.findByRole('tab', { name: 'Home' });
}
