import { fireEvent, screen } from '@testing-library/react-native';

import { getRecord } from '../../src/core/records/readRecords';
import { pressButton } from '../support/appActions';
import { reopenTestVault } from '../support/createTestVault';
import { renderUnlockedApp } from '../support/renderApp';

test('acceptance 4: a monthly bill due on 31 January moves to 28 February when marked paid', async () => {
  const { services, recordIds } = await renderUnlockedApp({
    timeMs: new Date(2027, 0, 20, 12).getTime(),
    records: [
      {
        category: 'bill',
        title: 'Rent',
        dueDate: '2027-01-31',
        recurrence: 'monthly',
        paymentAmount: '900',
      },
    ],
  });

  fireEvent.press(await screen.findByText('Rent'));
  await pressButton('Mark paid');

  expect(await screen.findByText('Last paid Jan 20')).toBeOnTheScreen();
  expect(screen.getByText('28')).toBeOnTheScreen();
  expect(await getRecord(await reopenTestVault(services), recordIds[0])).toMatchObject({
    dueDate: '2027-02-28',
    payments: [{ dueDate: '2027-01-31', amount: '900', isPaid: true }],
  });
});
