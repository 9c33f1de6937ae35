import { screen, waitFor } from '@testing-library/react-native';

import { enterPin, openTab, pressButton } from '../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';
import { openAsMember } from './testing/openAsMember';

const RECORDS = [
  { category: 'contact', title: 'Grace Okafor', fields: { phone: '+1 608 555 0135' } },
  { title: 'Savings', value: '1200', fields: { accountNumber: '12345678' } },
];

async function openSummary() {
  await openTab('Safety');
  await pressButton(/^Family summary/);
  await screen.findByText('Who to call');
}

async function renderSummary() {
  const app = await renderUnlockedApp({ records: RECORDS });
  await openSummary();
  return app;
}

test('amounts show only after the reveal', async () => {
  await renderSummary();
  await screen.findByText('ending 5678');
  expect(screen.queryByText(/1,200/)).toBeNull();

  await pressButton('Show amounts');
  await enterPin();

  expect(await screen.findByText('Value: $1,200.00')).toBeOnTheScreen();
});

test('a contact can be called', async () => {
  const { services } = await renderSummary();

  await pressButton('Call Grace Okafor');

  expect(services.device.openedUrls).toEqual(['tel:+16085550135']);
});

test('a row opens its record', async () => {
  await renderSummary();

  await pressButton(/^Savings/);

  expect(await screen.findByRole('heading', { name: 'Savings' })).toBeOnTheScreen();
});

test('a topic hides the other sections', async () => {
  await renderSummary();

  await pressButton('Accounts');

  await waitFor(() => expect(screen.queryByText('Who to call')).toBeNull());
  expect(screen.getByText('Accounts and debts: United States')).toBeOnTheScreen();
});

test('printing takes the PIN and a confirmation', async () => {
  const { services } = await renderSummary();

  await pressButton('Print the summary');
  await enterPin();
  await pressButton('Print');

  await waitFor(() =>
    expect(services.printer.printedHtml).toEqual([expect.stringContaining('$1,200.00')]),
  );
});

test('a member sees only their own records', async () => {
  await openAsMember(RECORDS);

  await openSummary();

  expect(screen.getByText('Ravi’s savings')).toBeOnTheScreen();
  expect(screen.queryByText('Grace Okafor')).toBeNull();
});

test('a member without the export permission cannot print', async () => {
  await openAsMember();

  await openSummary();

  expect(screen.queryByRole('button', { name: 'Print the summary' })).toBeNull();
});
