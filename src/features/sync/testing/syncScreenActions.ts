import { screen } from '@testing-library/react-native';

import {
  choosePin,
  enterPin,
  openTab,
  pressButton,
  type Queries,
} from '../../../../tests/support/appActions';

export async function openSyncScreen(queries: Queries = screen): Promise<void> {
  await openTab('Safety', queries);
  await pressButton(/^Sync/, queries);
  await queries.findByText('Directly over your Wi-Fi, encrypted');
}

/** From the tabs to the code or the scanner. */
export async function startPairing(
  buttonName: 'Show a code' | 'Scan a code',
  queries: Queries = screen,
): Promise<void> {
  await openSyncScreen(queries);
  await pressButton('Pair new', queries);
  await pressButton(buttonName, queries);
  await enterPin(undefined, queries);
  await queries.findByText(buttonName === 'Show a code' ? /^Works once/ : 'Scan the pairing code');
}

/** From Welcome to the scanner. */
export async function startJoining(
  queries: Queries = screen,
  biometricsButtonName: string | RegExp = 'Not now',
): Promise<void> {
  await pressButton('Join my family’s vault', queries);
  await pressButton('Continue', queries);
  await choosePin('Choose a 6-digit PIN', '246813', queries);
  await pressButton(biometricsButtonName, queries);
  await queries.findByText('Scan the pairing code');
}
