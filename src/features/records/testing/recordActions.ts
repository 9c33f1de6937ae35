import { screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton } from '../../../../tests/support/appActions';
import type { TestRecord } from '../../../../tests/support/createTestVault';

export const LOGIN: TestRecord = {
  category: 'digitalAccount',
  title: 'Personal email',
  fields: { url: 'mail.example.com', username: 'maya', password: 'correct horse' },
};

export async function openCategory(pluralName: string) {
  await openTab('Records');
  await pressButton(new RegExp(`^${pluralName}, `));
}

export async function openRecord(pluralName: string, title: string) {
  await openCategory(pluralName);
  await pressButton(new RegExp(title));
  await screen.findByRole('button', { name: /History/ });
}

export function openLogin() {
  return openRecord('Digital accounts', 'Personal email');
}

export async function revealPassword() {
  await pressButton('Show Password');
  await enterPin();
  await screen.findByText('correct horse');
}
