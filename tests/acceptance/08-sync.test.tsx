import { act, fireEvent } from '@testing-library/react-native';

import { openSyncScreen } from '../../src/features/sync/testing/syncScreenActions';
import { enterPin, openTab, pressButton, type Queries, typeInField } from '../support/appActions';
import { createPairedVaults } from '../support/createPairedVaults';
import { renderApps } from '../support/renderApp';

async function openRecord(queries: Queries, title: string) {
  await openTab('Records', queries);
  await pressButton(/^Bank accounts, /, queries);
  fireEvent.press(await queries.findByText(title));
}

async function editField(queries: Queries, label: string, text: string) {
  await openRecord(queries, 'Checking');
  await pressButton('Edit', queries);
  await typeInField(label, text, queries);
  await pressButton('Save', queries);
  await queries.findByText('History');
  await pressButton('Back', queries);
  await pressButton('Back', queries);
}

test('acceptance 8: offline edits to different fields on two devices are both kept, and both in History', async () => {
  const { first, second } = await createPairedVaults({
    records: [{ title: 'Checking', value: '100' }],
  });
  second.services.transport.setWifiEnabled(false);
  const apps = await renderApps([first.services, second.services]);
  const [firstScreen, secondScreen] = apps.map(({ screen }) => screen);
  for (const { screen } of apps) await enterPin(undefined, screen);
  await editField(firstScreen, 'Title', 'Joint checking');
  await editField(secondScreen, 'Balance', '250');

  await openSyncScreen(firstScreen);
  await act(async () => second.services.transport.setWifiEnabled(true));
  await firstScreen.findByText(/1 received, 1 sent/);
  await pressButton('Back', firstScreen);

  for (const { screen } of apps) {
    await openRecord(screen, 'Joint checking');
    expect(await screen.findByText('$250.00')).toBeOnTheScreen();
    await pressButton(/^History/, screen);
    expect(await screen.findByText('Checking')).toBeOnTheScreen();
    expect(screen.getByText('$100.00')).toBeOnTheScreen();
  }
});
