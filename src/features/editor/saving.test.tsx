import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/appActions';
import type { TestVaultOptions } from '../../../tests/support/createTestVault';
import {
  fillField,
  openNewRecord,
  openRecordEditor,
  readStoredRecords,
  saveRecord,
} from '../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';

async function startNewRecord(options?: TestVaultOptions) {
  const app = await renderUnlockedApp(options);
  await openNewRecord('Bank account');
  await fillField('Title', 'Everyday');
  return app;
}

describe('a failed save', () => {
  test('keeps the draft and says why', async () => {
    const { services } = await startNewRecord();
    services.faults.failWrite(1, 'diskFull');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Not saved.*out of storage/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Everyday');
  });

  test('can be repeated', async () => {
    const { services } = await startNewRecord();
    services.faults.failWrite(1, 'diskFull');
    await pressButton('Save');
    await screen.findByRole('alert');

    services.faults.clearFault();
    await saveRecord();

    expect(await readStoredRecords(services)).toMatchObject([{ title: 'Everyday' }]);
  });
});

test('a double tap saves once', async () => {
  const { services } = await startNewRecord();
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('button', { name: 'Edit' });

  expect(await readStoredRecords(services)).toHaveLength(1);
});

test('"Not now" at the free limit keeps the form, which saves once unlocked', async () => {
  const records = Array.from({ length: FREE_LIMITS.records }, () => ({}));
  const { services } = await startNewRecord({ records, isPurchased: false });
  await pressButton('Save');
  await screen.findByText('You’ve reached the free limit');
  await pressButton('Not now');

  services.entitlements.setUnlocked(true);
  await saveRecord();

  expect(await readStoredRecords(services)).toContainEqual(
    expect.objectContaining({ title: 'Everyday' }),
  );
});

test('the free limit leads to the purchase and back to the form', async () => {
  const records = Array.from({ length: FREE_LIMITS.records }, () => ({}));
  const { services } = await startNewRecord({ records, isPurchased: false });
  await pressButton('Save');

  await pressButton('Unlock Kinfolio');
  await pressButton('Buy once');
  await pressButton('Done');
  await saveRecord();

  expect(await readStoredRecords(services)).toContainEqual(
    expect.objectContaining({ title: 'Everyday' }),
  );
});

describe('a possible duplicate', () => {
  async function openDuplicateSheet() {
    const app = await startNewRecord({
      records: [{ title: 'everyday', value: '10', fields: { institution: 'Harbour Bank' } }],
    });
    await fillField('Balance', '20');
    await pressButton('Save');
    await screen.findByText('Possible duplicate');
    return app;
  }

  test('says what a merge changes', async () => {
    await openDuplicateSheet();
    expect(screen.getByText(/^Merging updates 1 field \(Balance\)/)).toBeOnTheScreen();
  });

  test('Merge applies the new values to the existing record', async () => {
    const { services, recordIds } = await openDuplicateSheet();

    await saveRecord('Merge');

    expect(await readStoredRecords(services)).toMatchObject([
      { id: recordIds[0], value: '20', fields: { institution: 'Harbour Bank' } },
    ]);
  });

  test('Cancel returns to the form and saves nothing', async () => {
    const { services } = await openDuplicateSheet();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('20');
    expect(await readStoredRecords(services)).toMatchObject([{ value: '10' }]);
  });

  test('Keep both is not asked again at the next edit', async () => {
    const { services } = await openDuplicateSheet();
    await saveRecord('Keep both');

    await pressButton('Edit');
    await fillField('Balance', '30');
    await saveRecord();

    const records = await readStoredRecords(services);
    expect(records.map(({ value }) => value).sort()).toEqual(['10', '30']);
  });

  test('is also found when an edit introduces the match', async () => {
    const { services, recordIds } = await renderUnlockedApp({
      records: [{ title: 'Everyday' }, { title: 'Savings', value: '5' }],
    });
    await openRecordEditor('Savings');
    await fillField('Title', 'Everyday');

    await pressButton('Save');
    await saveRecord('Merge');

    expect(await readStoredRecords(services)).toMatchObject([{ id: recordIds[0], value: '5' }]);
  });
});
