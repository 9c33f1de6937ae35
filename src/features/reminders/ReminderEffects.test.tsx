import { act, waitFor } from '@testing-library/react-native';

import { enterPin } from '../../../tests/support/appActions';
import { createPairedVaults } from '../../../tests/support/createPairedVaults';
import { renderApps } from '../../../tests/support/renderApp';
import { markPaid } from '../../core/schedule/payments';

test('a payment that arrives by sync moves this device’s reminders to the next month', async () => {
  const { first, second, recordIds } = await createPairedVaults({
    records: [{ category: 'bill', dueDate: '2027-03-30', recurrence: 'monthly' }],
  });
  const getFirstId = () => second.services.notifier.getScheduledNotifications()[0]?.id;
  await markPaid(first.session, recordIds[0]!, '2027-03-30');
  second.services.transport.setWifiEnabled(false);
  for (const { screen } of await renderApps([first.services, second.services])) {
    await enterPin(undefined, screen);
  }
  await waitFor(() => expect(getFirstId()).toContain('2027-03-30'));

  await act(async () => second.services.transport.setWifiEnabled(true));
  await waitFor(() => expect(getFirstId()).toContain('2027-04-30'));
});
