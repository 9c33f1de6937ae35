import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCardImageFile } from '../../../dev/sample/sampleFiles';
import { advanceTime, pressButton, setAppState } from '../../../tests/support/appActions';
import {
  fillField,
  openNewRecord,
  readStoredRecords,
  saveRecord,
} from '../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';
import { BILL_LINES } from '../../core/scan/testing/recognizedDocuments';

let app: Awaited<ReturnType<typeof renderUnlockedApp>>;

beforeEach(async () => {
  app = await renderUnlockedApp();
});

async function takePhoto(lines: string[]) {
  app.services.textRecognizer.lines = lines;
  await pressButton('Scan');
  await pressButton('Take photo');
}

async function scanBill(lines = BILL_LINES) {
  await openNewRecord('Bill');
  await takePhoto(lines);
  await screen.findByText('Check the details');
}

async function confirmAndSave() {
  await pressButton('Use');
  await saveRecord();
  return (await readStoredRecords(app.services))[0];
}

function waitUntilPhotoIsDeleted() {
  return waitFor(async () =>
    expect(await app.services.fileSystem.listDirectory('cache')).toEqual([]),
  );
}

describe('the review', () => {
  test('fills the record and attaches the photo', async () => {
    await scanBill();

    expect(await confirmAndSave()).toMatchObject({
      title: 'Northern Light Energy',
      fields: { institution: 'Northern Light Energy', accountNumber: '8500 1234 77' },
      paymentAmount: '84.2',
      currency: 'GBP',
      dueDate: '2027-02-23',
      anchorDay: 23,
      attachments: [{ mimeType: 'image/png' }],
    });
  });

  test('leaves an unticked field out', async () => {
    await scanBill();
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Use Due date' })));

    expect((await confirmAndSave())?.dueDate).toBeNull();
  });

  test('shows the value that a field would replace', async () => {
    await openNewRecord('Bill');
    await fillField('Provider', 'City Power');
    await takePhoto(BILL_LINES);

    expect(await screen.findByText('Replaces City Power')).toBeOnTheScreen();
  });

  test('uses a value that failed its check only once it is corrected', async () => {
    await openNewRecord('Bank account');
    await takePhoto(['Harbour Bank', 'IBAN GB82 WEST 1234 5698 7654 33']);
    expect(await screen.findByRole('checkbox', { name: 'Use IBAN' })).not.toBeChecked();

    await fillField('IBAN', 'GB82 WEST 1234 5698 7654 32');

    expect((await confirmAndSave())?.fields.iban).toBe('GB82WEST12345698765432');
  });

  test('waits for the answer to an ambiguous date', async () => {
    await scanBill(['Summit Energy', 'Due date 03/04/2027']);
    await pressButton('Use');
    await screen.findByText('Check or untick: Due date.');

    await pressButton(/April/);

    expect((await confirmAndSave())?.dueDate).toBe('2027-04-03');
  });

  test('puts a tapped line into the chosen field', async () => {
    await scanBill(['Summit Energy', 'Ms M Patel']);
    await pressButton('Ms M Patel');
    await pressButton('Account holder');

    expect((await confirmAndSave())?.fields.holder).toBe('Ms M Patel');
  });

  test('disables autocorrect in a secret field', async () => {
    await openNewRecord('Crypto holding');
    await takePhoto(['ribbon cactus velvet anchor']);
    await pressButton('ribbon cactus velvet anchor');
    await pressButton('Recovery phrase');

    expect(await screen.findByLabelText('Recovery phrase')).toHaveProp('autoCorrect', false);
  });

  test('asks before a retake discards corrections', async () => {
    await scanBill();
    await fillField('Provider', 'Northern Lights');
    await pressButton('Retake');
    await pressButton('Discard and retake');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('the unencrypted photo', () => {
  test.each(['Use', 'Retake', 'Close'])('is deleted after %s', async (buttonName) => {
    await scanBill();
    expect(await app.services.fileSystem.listDirectory('cache')).toHaveLength(1);

    await pressButton(buttonName);

    await waitUntilPhotoIsDeleted();
  });

  test('is deleted when it holds no text', async () => {
    await openNewRecord('Bill');
    await takePhoto(['|', '~']);

    await screen.findByText('No text found');
    await waitUntilPhotoIsDeleted();
  });

  test('is deleted when recognition fails', async () => {
    app.services.textRecognizer.isAvailable = false;
    await openNewRecord('Bill');
    await takePhoto([]);

    await screen.findByText('This photo couldn’t be read');
    await waitUntilPhotoIsDeleted();
  });

  test('is deleted when the scanner closes during recognition', async () => {
    jest
      .spyOn(app.services.textRecognizer, 'recognizeLines')
      .mockReturnValue(new Promise(() => {}));
    await openNewRecord('Bill');
    await takePhoto([]);
    await screen.findByText('Reading the text…');

    await pressButton('Close');

    await waitUntilPhotoIsDeleted();
  });

  test('is deleted when the app locks', async () => {
    await scanBill();

    await setAppState(app.services, 'background');
    await advanceTime(app.services, 10 * 60_000);
    await setAppState(app.services, 'active');

    await waitUntilPhotoIsDeleted();
  });
});

describe('the camera', () => {
  test('has a torch', async () => {
    await openNewRecord('Bill');
    await pressButton('Scan');

    await pressButton('Turn the light on');

    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  test('offers manual entry when permission is denied', async () => {
    app.services.cameraPermission.status = 'denied';
    await openNewRecord('Bill');
    await pressButton('Scan');

    await pressButton('Enter details by hand');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  test('starts after it is allowed in Settings', async () => {
    app.services.cameraPermission.status = 'denied';
    await openNewRecord('Bill');
    await pressButton('Scan');
    await pressButton('Open Settings');

    app.services.cameraPermission.status = 'granted';
    await setAppState(app.services, 'background');
    await setAppState(app.services, 'active');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('is replaced by a chosen photo on a device without one', async () => {
    app.camera.isAvailable = false;
    app.services.textRecognizer.lines = BILL_LINES;
    app.services.filePicker.queueFile(createCardImageFile('bill', '27388b'));
    await openNewRecord('Bill');
    await pressButton('Scan');
    await screen.findByText('The camera isn’t available');

    await pressButton('Choose a photo');

    expect(await screen.findByText(/The original stays in your photos/)).toBeOnTheScreen();
  });
});
