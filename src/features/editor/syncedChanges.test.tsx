import { act, screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../../../tests/support/appActions';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestVault } from '../../../tests/support/createTestVault';
import {
  fillField,
  openRecordEditor,
  readStoredRecords,
  saveRecord,
} from '../../../tests/support/editorActions';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import type { Session } from '../../core/profiles/session';
import { patchRecord, purgeRecords, writeRecords } from '../../core/records/recordStore';
import * as runtimeModule from '../../state/runtime';

/** Renames "Savings" in the editor, while the other device makes a change and syncs. */
async function editDuringRemoteChange(
  changeRecord: (session: Session, recordId: string) => Promise<unknown>,
) {
  const { first, second, recordIds } = await createPairedVaults({
    records: [{ title: 'Savings', fields: { institution: 'Harbour Bank' } }],
  });
  const createRuntime = jest.spyOn(runtimeModule, 'createRuntime');
  await launchAndUnlockApp(first.services);
  const { vault } = createRuntime.mock.results.at(-1)!.value;
  await openRecordEditor('Savings');
  await typeInField('Title', 'Rainy day');
  await changeRecord(second.session, recordIds[0]!);
  await act(() => syncVaults(second.vault, vault));
  return first.services;
}

test('notes that arrive while the title is being edited survive the save', async () => {
  const services = await editDuringRemoteChange((session, recordId) =>
    patchRecord(session, recordId, { fields: { notes: 'From the tablet' } }),
  );

  await saveRecord();

  expect(await readStoredRecords(services)).toMatchObject([
    { title: 'Rainy day', fields: { notes: 'From the tablet' } },
  ]);
});

describe('a record that is deleted for good while it is being edited', () => {
  async function saveDeletedRecord() {
    const services = await editDuringRemoteChange((session, id) => purgeRecords(session, [id]));
    await pressButton('Save');
    await screen.findByText('This record was deleted');
    return services;
  }

  test('is saved as a new record, with its unchanged values too', async () => {
    const services = await saveDeletedRecord();

    await saveRecord('Save as new record');

    expect(await readStoredRecords(services)).toMatchObject([
      { title: 'Rainy day', fields: { institution: 'Harbour Bank' } },
    ]);
  });

  test('stays in the form after "Keep editing"', async () => {
    await saveDeletedRecord();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rainy day');
  });
});

/** Writes fields without validation, as a merge with a concurrent category change does. */
async function openMergedRecord(fields: Record<string, string>) {
  const { services, session, recordIds } = await createTestVault({
    records: [{ category: 'creditCard', title: 'Visa' }],
  });
  await writeRecords(session, (writer) => writer.editRecord(recordIds[0]!, () => ({ fields })));
  await launchAndUnlockApp(services);
  await openRecordEditor('Visa');
  return services;
}

describe('a field that the template lacks', () => {
  test('is shown, and kept by a save', async () => {
    const services = await openMergedRecord({ branch: 'High Street' });
    expect(screen.getByLabelText('Branch')).toHaveDisplayValue('High Street');

    await typeInField('Title', 'Travel Visa');
    await saveRecord();

    expect(await readStoredRecords(services)).toMatchObject([
      { fields: { branch: 'High Street' } },
    ]);
  });

  test('can be removed', async () => {
    const services = await openMergedRecord({ branch: 'High Street' });

    await pressButton('Remove Branch');
    await saveRecord();

    expect((await readStoredRecords(services))[0]!.fields).toEqual({});
  });
});

describe('a value of the wrong type', () => {
  test('is shown with its error', async () => {
    await openMergedRecord({ creditLimit: 'Unlimited' });

    expect(screen.getByLabelText('Credit limit')).toHaveDisplayValue('Unlimited');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  });

  test('can be fixed', async () => {
    const services = await openMergedRecord({ expiryDate: '2029-08-31' });

    await fillField('Expires', '08/29');
    await saveRecord();

    expect(await readStoredRecords(services)).toMatchObject([
      { fields: { expiryDate: '2029-08' } },
    ]);
  });
});
