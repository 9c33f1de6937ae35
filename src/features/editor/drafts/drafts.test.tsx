import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPdfFile } from '../../../../dev/sample/sampleFiles';
import {
  advanceTime,
  enterPin,
  pressButton,
  setAppState,
  typeInField,
} from '../../../../tests/support/appActions';
import type { TestServices } from '../../../../tests/support/createTestServices';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import {
  openNewRecord,
  openRecordEditor,
  readStoredRecords,
  saveRecord,
} from '../../../../tests/support/editorActions';
import {
  launchAndUnlockApp,
  renderApp,
  renderUnlockedApp,
} from '../../../../tests/support/renderApp';
import { hasAttachmentFile } from '../../../core/attachments/attachmentStore';
import { listDrafts } from '../../../core/records/draftStore';
import { purgeRecords } from '../../../core/records/recordStore';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../../core/vault/deviceSettings';
import { setPreferredCurrency } from '../../../core/vault/vaultSettings';

const STATEMENT = createPdfFile('Statement', []);

async function startDraft() {
  const { services } = await createTestVault();
  await writeDeviceSettings(services.settingsStore, {
    ...DEFAULT_DEVICE_SETTINGS,
    autoLockSeconds: 0,
  });
  await launchAndUnlockApp(services);
  await openNewRecord('Bank account');
  await typeInField('Title', 'Everyday');
  return services;
}

/** Keeps the app in the background while the picker is open, as Android does. */
async function pickFileAfter(services: TestServices, durationMs: number) {
  const picker = services.filePicker;
  const pickDocument = picker.pickDocument.bind(picker);
  let closePicker = () => {};
  const closed = new Promise<void>((resolve) => (closePicker = resolve));
  jest
    .spyOn(picker, 'pickDocument')
    .mockImplementationOnce(() => closed.then(() => pickDocument()));
  picker.queueFile(STATEMENT);

  await pressButton('Attach');
  await pressButton('Choose a file');
  await setAppState(services, 'background');
  await advanceTime(services, durationMs);
  await act(async () => closePicker());
  await setAppState(services, 'active');
}

async function lockApp(services: TestServices) {
  await act(async () => services.appLifecycle.turnScreenOff());
  await setAppState(services, 'active');
  await screen.findByRole('button', { name: '1' });
}

async function readDrafts(services: TestServices) {
  await screen.unmountAsync();
  return listDrafts(await reopenTestVault(services));
}

test('with immediate auto-lock, the title and the file survive 20 seconds in the picker', async () => {
  const services = await startDraft();

  await pickFileAfter(services, 20_000);

  expect(await screen.findByRole('button', { name: `Remove ${STATEMENT.name}` })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Everyday');
});

test('after 5 minutes away from the picker, the app is locked and then offers the draft', async () => {
  const services = await startDraft();

  await pickFileAfter(services, 5 * 60_000);
  await enterPin();
  await pressButton('Continue editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Everyday');
});

test('a resumed draft saves with its file', async () => {
  const services = await startDraft();
  await pickFileAfter(services, 0);
  await screen.findByRole('button', { name: `Remove ${STATEMENT.name}` });
  await lockApp(services);

  await enterPin();
  await pressButton('Continue editing');
  await saveRecord();

  const [record] = await readStoredRecords(services);
  const session = await reopenTestVault(services);
  expect(record).toMatchObject({ title: 'Everyday', attachments: [{ name: STATEMENT.name }] });
  expect(await hasAttachmentFile(session.vault, record!.attachments[0]!.id)).toBe(true);
});

describe('the original of a resumed draft’s file', () => {
  async function resumeDraftAfter(buttonName: string) {
    const services = await startDraft();
    services.filePicker.originalDeletion = 'allowed';
    await pickFileAfter(services, 0);
    await pressButton(buttonName);
    await lockApp(services);
    await enterPin();
    await pressButton('Continue editing');
  }

  test.each([
    ['Keep original', /original remains/],
    ['Delete after saving', /can no longer delete the original/],
  ])('has a note after "%s"', async (buttonName, expectedNote) => {
    await resumeDraftAfter(buttonName);
    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  });

  test('is said to remain after the save', async () => {
    await resumeDraftAfter('Delete after saving');

    await saveRecord();

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});

test('saving the resumed draft of an existing record opens that record', async () => {
  const { services } = await renderUnlockedApp({ records: [{ title: 'Savings' }] });
  await openRecordEditor('Savings');
  await typeInField('Bank', 'Harbour Bank');
  await lockApp(services);
  await enterPin();
  await pressButton('Continue editing');

  await saveRecord();

  expect(await screen.findByText('Harbour Bank')).toBeOnTheScreen();
});

test('a draft keeps text that is not valid yet', async () => {
  const services = await startDraft();
  await typeInField('IBAN', 'gb82 we');
  await lockApp(services);

  await enterPin();
  await pressButton('Continue editing');

  expect(await screen.findByLabelText('IBAN')).toHaveDisplayValue('gb82 we');
});

test('a draft is offered after the system ends the app', async () => {
  const services = await startDraft();
  await setAppState(services, 'inactive');
  await waitFor(() => expect(services.faults.writes.join()).toMatch(/REPLACE INTO local_secrets/));
  await setAppState(services, 'active');

  await renderApp(services);
  await enterPin();

  expect(await screen.findByText('Continue your draft?')).toBeOnTheScreen();
});

test.each([
  ['Not now', 1],
  ['Discard draft', 0],
])('"%s" leaves %i stored', async (buttonName, expectedCount) => {
  const services = await startDraft();
  await lockApp(services);
  await enterPin();

  await pressButton(buttonName);
  await screen.findByRole('tab', { name: 'Home' });

  expect(await readDrafts(services)).toHaveLength(expectedCount);
});

test('saving deletes the stored draft', async () => {
  const services = await startDraft();
  await setAppState(services, 'inactive');
  await setAppState(services, 'active');

  await saveRecord();

  expect(await readDrafts(services)).toEqual([]);
});

test('a lock during the save leaves the record and no draft', async () => {
  const services = await startDraft();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await lockApp(services);

  expect(await readStoredRecords(services)).toHaveLength(1);
  expect(await listDrafts(await reopenTestVault(services))).toEqual([]);
});

test('the draft of a record that was deleted for good opens as a new record', async () => {
  const { services, recordIds } = await renderUnlockedApp({ records: [{ title: 'Savings' }] });
  await openRecordEditor('Savings');
  await typeInField('Bank', 'Harbour Bank');
  await lockApp(services);
  await purgeRecords(await reopenTestVault(services), recordIds);

  await renderApp(services);
  await enterPin();
  await pressButton('Continue editing');

  expect(await screen.findByText('New bank account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank')).toHaveDisplayValue('Harbour Bank');
});

test('the amount of a resumed draft keeps its currency after the preferred one changed', async () => {
  const services = await startDraft();
  await typeInField('Balance', '100');
  await lockApp(services);
  await setPreferredCurrency(await reopenTestVault(services), 'EUR');

  await renderApp(services);
  await enterPin();
  await pressButton('Continue editing');
  await saveRecord();

  expect(await readStoredRecords(services)).toMatchObject([{ value: '100', currency: 'USD' }]);
});
