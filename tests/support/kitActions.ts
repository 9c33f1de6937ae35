import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './appActions';

export async function readDisplayedCode(): Promise<string> {
  const cells = await screen.findAllByLabelText(/^Group \d: /);
  return cells.map((cell) => cell.props['aria-label'].replace(/^Group \d:| /g, '')).join('');
}

/** Fills whichever groups the screen asks for. */
export async function enterRecoveryCode(code: string): Promise<void> {
  const [firstInput] = await screen.findAllByLabelText(/^Group \d$/);
  await act(async () => fireEvent.changeText(firstInput!, code));
}

/** Types back the code that is on screen, and returns it. */
export async function confirmDisplayedKit(): Promise<string> {
  const code = await readDisplayedCode();
  await pressButton('I’ve written it down');
  await enterRecoveryCode(code);
  await pressButton('Confirm');
  return code;
}
