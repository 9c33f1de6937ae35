import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from '../../../tests/support/appActions';
import {
  createTestRecordValues,
  createTestVault,
  type TestRecord,
} from '../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { revealNetWorth } from '../../../tests/support/revealNetWorth';
import { createProfile } from '../../core/profiles/manageProfiles';
import { writeRecords } from '../../core/records/recordStore';

const RECORDS: TestRecord[] = [
  { title: 'Checking', value: '8400' },
  { title: 'Index fund', category: 'investment', country: 'DE', currency: 'EUR', value: '1000' },
  {
    title: 'Car loan',
    category: 'loan',
    value: '4750',
    paymentAmount: '700',
    recurrence: 'monthly',
    dueDate: '2027-03-20',
  },
];

async function renderRevealedHome(records = RECORDS) {
  await renderUnlockedApp({ records });
  await revealNetWorth();
}

test('an empty vault prompts for the first record', async () => {
  await renderUnlockedApp();
  expect(await screen.findByRole('button', { name: 'Add first record' })).toBeOnTheScreen();
});

test('read-only mode offers no way to add a record', async () => {
  const { services } = await createTestVault();
  services.device.isRooted = true;
  await launchAndUnlockApp(services);
  await screen.findByText('No records yet');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('no text or label holds an amount before the reveal', async () => {
  await renderUnlockedApp({ records: RECORDS });
  await screen.findByText('Reveal');
  const options = { includeHiddenElements: true };
  expect(screen.queryAllByText(/[$€]/, options)).toEqual([]);
  expect(screen.queryAllByLabelText(/[$€]/, options)).toEqual([]);
});

test('a wrong PIN does not reveal', async () => {
  await renderUnlockedApp({ records: RECORDS });
  await pressButton('Reveal');
  await enterPin('000001');
  await screen.findByText(/wrong pin/i);
  expect(screen.queryAllByText(/\$/, { includeHiddenElements: true })).toEqual([]);
});

test('the amounts can be hidden again', async () => {
  await renderRevealedHome();
  await pressButton('Hide amounts');
  expect(screen.queryAllByText(/\$/)).toEqual([]);
});

test('the reveal shows every figure', async () => {
  await renderRevealedHome();
  for (const name of [
    'Net worth, $4,750',
    'You own, $9,500',
    'You owe, $4,750',
    'Debt ratio, 50%, Watch',
    'Cash covers, 12 months, Healthy',
    'Investments, 100%, $1,100',
    'United States, $3,650',
    'Germany, $1,100',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('only debts give an explanation in place of a ratio', async () => {
  await renderRevealedHome([{ category: 'loan', value: '500' }]);
  expect(screen.getByText('No assets to compare your debts with')).toBeOnTheScreen();
});

test('a figure opens its records and its formula', async () => {
  await renderRevealedHome();
  await pressButton(/^Cash covers/);
  expect(await screen.findByText(/^Your cash divided by/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Checking' })).toHaveTextContent(/\$8,400\.00/);
  expect(screen.getByRole('button', { name: 'Car loan' })).toHaveTextContent(/Monthly\$700\.00/);
  expect(screen.queryByText('Index fund')).toBeNull();
});

test('the owner can switch to the whole family', async () => {
  const { services, session } = await createTestVault({ records: [{ value: '100' }] });
  const profileId = await createProfile(session, {
    name: 'Ravi',
    color: '#128BA5',
    relationship: 'partner',
  });
  await writeRecords(session, (writer) =>
    writer.createRecords([createTestRecordValues({ value: '50' })], { profileId }),
  );
  await renderApp(services);
  await enterPin();
  await pressButton(/Maya/);
  await revealNetWorth();

  await pressButton('Whole family');

  expect(await screen.findByRole('button', { name: 'Net worth, $150' })).toBeOnTheScreen();
});
