import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from './appActions';
import { createFamilyVault, MEMBER_PIN, OWNER_PIN } from './createFamilyVault';
import { renderApp } from './renderApp';

type FamilyAppOptions = Parameters<typeof createFamilyVault>[0] & {
  profileName?: 'Maya' | 'Ravi';
  isRooted?: boolean;
};

/** Launches the app on the vault of `createFamilyVault`, opens a profile and waits for Home. */
export async function renderFamilyApp(options: FamilyAppOptions = {}) {
  const { profileName = 'Maya', isRooted = false, hasPins = true } = options;
  const family = await createFamilyVault(options);
  family.services.device.isRooted = isRooted;
  await renderApp(family.services);
  await enterPin();
  await pressButton(new RegExp(`^${profileName}`));
  if (hasPins) await enterPin(profileName === 'Maya' ? OWNER_PIN : MEMBER_PIN);
  await screen.findByRole('tab', { name: 'Home' });
  return family;
}
