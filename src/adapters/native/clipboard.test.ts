import { AppState, Platform } from 'react-native';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createClipboard } from './clipboard';
import { systemModule } from './systemModule';

jest.mock('expo-clipboard', () => ({}));
jest.mock('./systemModule', () => ({ systemModule: {} }));

function setUpClipboard() {
  const state = { text: '', hasFocus: true };
  const focusListeners = [];
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => focusListeners.push(listener));
  Object.assign(systemModule, {
    async setSensitiveClipboardText(text) {
      state.text = text;
    },
    async clearSensitiveClipboardText() {
      if (Platform.OS === 'android' && !state.hasFocus) return false;
      state.text = '';
      return true;
    },
  });
  function simulateFocus() {
    state.hasFocus = true;
    for (const listener of focusListeners) listener();
  }
  const clock = new FakeClock();
  return { clipboard: createClipboard(clock), clock, state, simulateFocus };
}

test('clears a secret when it expires', async () => {
  const { clipboard, clock, state } = setUpClipboard();
  await clipboard.setSensitiveText('secret', 30_000);
  clock.advanceTime(30_000);
  expect(state.text).toBe('');
});

test('a second secret gets its own full expiry', async () => {
  const { clipboard, clock, state } = setUpClipboard();
  await clipboard.setSensitiveText('first', 30_000);
  clock.advanceTime(20_000);
  await clipboard.setSensitiveText('second', 30_000);
  clock.advanceTime(20_000);
  expect(state.text).toBe('second');
});

test('a clear requested without focus has happened once focus returns', async () => {
  const { clipboard, state, simulateFocus } = setUpClipboard();
  await clipboard.setSensitiveText('secret', 30_000);
  state.hasFocus = false;
  await clipboard.clearSensitiveText();
  simulateFocus();
  expect(state.text).toBe('');
});

test('gaining focus keeps a secret that has not expired', async () => {
  const { clipboard, state, simulateFocus } = setUpClipboard();
  await clipboard.setSensitiveText('secret', 30_000);
  simulateFocus();
  expect(state.text).toBe('secret');
});
