import { act, screen } from '@testing-library/react-native';

import { enterPin, pressButton, setAppState } from '../../../tests/support/appActions';
import type { TestServices } from '../../../tests/support/createTestServices';
import {
  fillField,
  openNewRecord,
  openRecordEditor,
  readStoredRecords,
  saveRecord,
} from '../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';

const TOTP_URI = 'otpauth://totp/a?secret=JBSWY3DPEHPK3PXP&digits=8';

describe('a saved secret', () => {
  let services: TestServices;

  beforeEach(async () => {
    ({ services } = await renderUnlockedApp({
      records: [
        {
          category: 'digitalAccount',
          title: 'Email',
          fields: { password: 'stored-password' },
          customFields: [{ id: 'code', label: 'Code', value: 'stored-code', isSecret: true }],
        },
      ],
    }));
    await openRecordEditor('Email');
  });

  test('is in no input before authentication', async () => {
    await pressButton('More');
    expect(screen.queryByDisplayValue(/stored-/)).toBeNull();
  });

  test('stays masked when authentication is cancelled', async () => {
    await pressButton('Unlock Password');
    await pressButton('Cancel');
    expect(screen.queryByDisplayValue(/stored-/)).toBeNull();
  });

  test('can be edited after authentication', async () => {
    await pressButton('Unlock Password');
    await enterPin();
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('stored-password');
  });

  test('is masked again after the app was in the background', async () => {
    await pressButton('Unlock Password');
    await enterPin();
    await screen.findByLabelText('Password');

    await setAppState(services, 'background');
    await setAppState(services, 'active');

    expect(screen.queryByDisplayValue(/stored-/)).toBeNull();
  });
});

describe('the two-factor key', () => {
  async function openLoginEditor() {
    const app = await renderUnlockedApp();
    await openNewRecord('Digital account');
    await fillField('Title', 'Email');
    return app;
  }

  test('is pasted', async () => {
    const { services } = await openLoginEditor();
    await services.clipboard.setText('jbsw y3dp ehpk 3pxp\n');

    await pressButton('Paste key');
    await saveRecord();

    expect(await readStoredRecords(services)).toMatchObject([
      { totpSecret: 'jbsw y3dp ehpk 3pxp' },
    ]);
  });

  test('is scanned with its parameters', async () => {
    const { services, camera } = await openLoginEditor();
    await pressButton('Scan QR code');

    await act(async () => camera.showQrCode(TOTP_URI));
    await saveRecord();

    expect(await readStoredRecords(services)).toMatchObject([{ totpSecret: TOTP_URI }]);
  });

  test.each([
    ['otpauth://hotp/a?secret=JBSWY3DPEHPK3PXP&counter=1', /HOTP.* keys aren’t supported/],
    ['WELCOMETOTHEMUSEUM', /isn’t for two-factor setup/],
  ])('refuses the QR code %s', async (text, expectedMessage) => {
    const { camera } = await openLoginEditor();
    await pressButton('Scan QR code');

    await act(async () => camera.showQrCode(text));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('can be scanned after the camera is allowed in Settings', async () => {
    const { services } = await openLoginEditor();
    services.cameraPermission.status = 'denied';
    await pressButton('Scan QR code');

    await pressButton('Open Settings');
    await setAppState(services, 'background');
    services.cameraPermission.status = 'granted';
    await setAppState(services, 'active');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});
