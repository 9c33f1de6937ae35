import {
  openTab,
  pressButton,
  pressCheckbox,
  typeInField,
} from '../../../../tests/support/appActions';
import type { TestServices } from '../../../../tests/support/createTestServices';

export async function openSharesScreen(): Promise<void> {
  await openTab('Safety');
  await pressButton(/^Shared records/);
}

/** Starts on Shared records and ends on the filled form. */
export async function fillShareForm(title: string): Promise<void> {
  await pressButton('Share records');
  await pressCheckbox(new RegExp(`^${title}`));
  await pressButton('Next');
  await typeInField('Who is it for?', 'Priya');
}

/** Starts on Shared records. */
export async function chooseShareFile(services: TestServices, bytes: Uint8Array): Promise<void> {
  services.filePicker.queueFile({ name: 'a.kfshare', mimeType: 'application/octet-stream', bytes });
  await pressButton('Receive a share');
  await pressButton('Choose a file');
}

export async function enterPasscode(passcode: string): Promise<void> {
  await typeInField('Passcode', passcode);
  await pressButton('Open share');
}
