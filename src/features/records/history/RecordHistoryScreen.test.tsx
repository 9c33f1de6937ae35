import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from '../../../../tests/support/appActions';
import { createJoinedDevice, syncVaults } from '../../../../tests/support/createPairedVaults';
import { createTestVault, type TestRecord } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../../tests/support/renderApp';
import type { TestServices } from '../../../../tests/support/createTestServices';
import { patchRecord } from '../../../core/records/recordStore';
import { LOGIN, openLogin, openRecord } from '../testing/recordActions';

async function openHistory(services: TestServices) {
  await launchAndUnlockApp(services);
  await openLogin();
  await pressButton(/History/);
  await screen.findByText('Record added');
}

async function renderHistory(fields: TestRecord['fields']) {
  const { services, session, recordIds } = await createTestVault({ records: [LOGIN] });
  await patchRecord(session, recordIds[0]!, { fields: { ...LOGIN.fields, ...fields } });
  await openHistory(services);
}

test('an earlier value is put back', async () => {
  await renderHistory({ username: 'mrao' });

  await pressButton('Put back, Username: maya');
  await screen.findByText('Username put back');
  await pressButton('Back');

  expect(await screen.findByText('maya')).toBeOnTheScreen();
});

test('Undo reverses a put back', async () => {
  await renderHistory({ username: 'mrao' });
  await pressButton('Put back, Username: maya');
  await screen.findByText('Was mrao');

  await pressButton('Undo');
  await pressButton('Back');

  expect(await screen.findByText('mrao')).toBeOnTheScreen();
});

test('both values of a secret are masked until the PIN is entered', async () => {
  await renderHistory({ password: 'battery staple' });
  expect(screen.queryByText(/horse|staple/)).toBeNull();
  expect(screen.queryByLabelText(/horse|staple/)).toBeNull();

  await pressButton('Show Password');
  await enterPin();

  expect(await screen.findByText('Was correct horse')).toBeOnTheScreen();
});

test('a concurrent edit that lost shows with its device and can be put back', async () => {
  const { recordIds, ...first } = await createTestVault({ records: [LOGIN] });
  const second = await createJoinedDevice(first, { deviceName: 'Kitchen tablet' });
  await patchRecord(second.session, recordIds[0]!, {
    fields: { ...LOGIN.fields, username: 'earlier' },
  });
  first.services.clock.advanceTime(1000);
  await patchRecord(first.session, recordIds[0]!, {
    fields: { ...LOGIN.fields, username: 'later' },
  });
  await syncVaults(second.vault, first.vault);

  await openHistory(first.services);

  expect(screen.getByRole('heading', { name: / · Kitchen tablet/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Use this edit, Username: earlier' }),
  ).toBeOnTheScreen();
});

describe('putting back an amount of another currency', () => {
  async function putBackEuroBalance() {
    const { services, session, recordIds } = await createTestVault({
      records: [{ category: 'creditCard', title: 'Visa', currency: 'EUR', value: '10' }],
    });
    await patchRecord(session, recordIds[0]!, { currency: 'USD', value: '20', paymentAmount: '3' });
    await launchAndUnlockApp(services);
    await openRecord('Credit cards', 'Visa');
    await pressButton(/History/);
    await pressButton(/^Put back, .*€10\.00$/);
    await screen.findByText('Change this record to EUR?');
  }

  test('shows what happens to the other amounts', async () => {
    await putBackEuroBalance();

    expect(screen.getByText('$3.00 becomes €3.00')).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    await putBackEuroBalance();

    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByText('$20.00')).toBeOnTheScreen();
  });

  test('restores the amount and its currency when confirmed', async () => {
    await putBackEuroBalance();

    await pressButton('Put back in EUR');
    await screen.findByText(/ put back$/);
    await pressButton('Back');

    expect(await screen.findByText('€10.00')).toBeOnTheScreen();
  });
});
