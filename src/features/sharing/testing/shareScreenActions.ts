import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../tests/support/appActions';
import type { TestServices } from '../../../../tests/support/createTestServices';

export async function openSharesScreen(): Promise<void> {
  await openTab('Safety');
  await pressButton(/^Shared records/);
}

/** Starts on Shared records and ends on the filled form. */
export async function fillShareForm(title: string): Promise<void> {
  await pressButton('Share records');
  fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${title}`) }));
  await pressButton('Next');
  fireEvent.changeText(await screen.findByLabelText('Who is it for?'), 'Priya');
}

/** Starts on Shared records. */
export async function chooseShareFile(services: TestServices, bytes: Uint8Array): Promise<void> {
  services.filePicker.queueFile({ name: 'a.kfshare', mimeType: 'application/octet-stream', bytes });
  await pressButton('Receive a share');
  await pressButton('Choose a file');
}

export async function enterPasscode(passcode: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Passcode'), passcode);
  await pressButton('Open share');
}
