import { screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../support/appActions';
import { openNewRecord, readStoredRecords } from '../support/editorActions';
import { renderUnlockedApp } from '../support/renderApp';

test('acceptance 3: the IBAN "GB00TEST" shows a validation error that blocks the save', async () => {
  const { services } = await renderUnlockedApp();
  await openNewRecord('Bank account');
  await typeInField('Title', 'Everyday account');
  await typeInField('IBAN', 'GB00TEST');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('A UK IBAN has 22 characters. This has 8.');
  expect(await readStoredRecords(services)).toEqual([]);
});
