import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../../../tests/support/appActions';
import type { TestServices } from '../../../tests/support/createTestServices';
import {
  fillField,
  openNewRecord,
  readStoredRecords,
  saveRecord,
} from '../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';

async function chooseOption(fieldName: RegExp, searchLabel: string, optionName: string) {
  await pressButton(fieldName);
  await typeInField(searchLabel, optionName);
  const option = await screen.findByRole('radio', { name: optionName });
  await act(async () => fireEvent.press(option));
}

describe('a new record', () => {
  let services: TestServices;

  beforeEach(async () => {
    ({ services } = await renderUnlockedApp({ records: [{ title: 'Other', tags: ['joint'] }] }));
    await openNewRecord('Bank account');
    await fillField('Title', 'Everyday');
  });

  async function saveAndReadRecord() {
    await saveRecord();
    return (await readStoredRecords(services)).find(({ title }) => title === 'Everyday');
  }

  test('shows an error only after the field is left', async () => {
    await typeInField('IBAN', 'GB00');
    expect(screen.queryByRole('alert')).toBeNull();

    await fillField('IBAN', 'GB00');
    expect(screen.getByRole('alert')).toHaveTextContent(/has 22 characters/);
  });

  test('shows the amount as it was understood', async () => {
    await fillField('Balance', '1.234,5');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('1,234.50');
  });

  test('offers the bank fields of the chosen country', async () => {
    await chooseOption(/^Country/, 'Search countries', 'Australia');

    expect(screen.getByLabelText('BSB')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Routing number')).toBeNull();
  });

  test('asks before discarding typed text', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Everyday');
  });

  test('saves suggested and typed tags', async () => {
    await pressButton('Tags');
    await pressButton('Add tag joint');
    await typeInField('New tag', 'kids');
    await pressButton('Done');

    expect((await saveAndReadRecord())?.tags).toEqual(['joint', 'kids']);
  });

  test('saves a secret custom field exactly as typed', async () => {
    await pressButton('Add field');
    await typeInField('Field name', 'Phone code');
    fireEvent.press(screen.getByRole('switch', { name: /^Secret/ }));
    await pressButton('Add');
    await fillField('Phone code', ' 42 ');

    expect((await saveAndReadRecord())?.customFields).toMatchObject([
      { label: 'Phone code', value: ' 42 ', isSecret: true },
    ]);
  });

  test('stops counting as cash when it counts as debt', async () => {
    fireEvent.press(screen.getByRole('switch', { name: 'Counts as debt' }));

    expect(await saveAndReadRecord()).toMatchObject({ isLiability: true, isLiquid: false });
  });

  test('saves a due date with its own reminders', async () => {
    await pressButton('More');
    await fillField('Due date', '01/31/2028');
    await pressButton(/^Reminders, /);
    await pressButton('1 day before');
    await typeInField('Another number of days', '45');
    await pressButton('Done');

    expect(await saveAndReadRecord()).toMatchObject({
      dueDate: '2028-01-31',
      anchorDay: 31,
      reminderOffsetsDays: [45, 7],
    });
  });

  test('keeps unmatched fields as custom fields when the category changes', async () => {
    await fillField('Routing number', '123456780');
    await chooseOption(/^Category/, 'Search categories', 'Subscription');

    expect(await saveAndReadRecord()).toMatchObject({
      category: 'subscription',
      customFields: [{ label: 'Routing number', value: '123456780' }],
    });
  });
});
