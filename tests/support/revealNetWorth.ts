import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from './appActions';

/** From Home, in a vault without biometric unlock. */
export async function revealNetWorth(): Promise<void> {
  await pressButton('Reveal');
  await enterPin();
  await screen.findByRole('img', { name: /^Net worth trend/ });
}
