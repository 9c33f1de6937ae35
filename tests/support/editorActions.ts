import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeInField } from './appActions';
import type { TestServices } from './createTestServices';
import { reopenTestVault } from './createTestVault';
import { readAllRecords } from './readAllRecords';

/** From Home. `categoryName` is singular, such as "Bank account". */
export async function openNewRecord(categoryName: string): Promise<void> {
  await pressButton('Add record');
  await pressButton(categoryName);
  await screen.findByLabelText('Title');
}

/** From any tab, through search. */
export async function openRecordEditor(title: string): Promise<void> {
  await pressButton('Search');
  await typeInField('Search records', title);
  await pressButton(new RegExp(`^${title}`));
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

/** Types `text` and leaves the field. */
export async function fillField(label: string, text: string): Promise<void> {
  await typeInField(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

/** Presses the button that saves, and waits for the record's detail screen. */
export async function saveRecord(buttonName = 'Save'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Edit' });
}

/** Ends the app and reads the records outside Trash from storage. */
export async function readStoredRecords(services: TestServices) {
  await screen.unmountAsync();
  return readAllRecords(await reopenTestVault(services), 'profile');
}
