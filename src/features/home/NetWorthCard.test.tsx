import { act, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { revealNetWorth } from '../../../tests/support/revealNetWorth';
import { DAY_MS } from '../../core/durations';
import { writeSnapshots } from '../../core/money/snapshots';
import { patchRecord } from '../../core/records/recordStore';

/** $100 on 15 March, and $160 ten days later. */
async function renderTrend() {
  const { services, session, recordIds } = await createTestVault({ records: [{ value: '100' }] });
  await writeSnapshots(session);
  services.clock.advanceTime(10 * DAY_MS);
  await patchRecord(session, recordIds[0]!, { value: '160' });
  await launchAndUnlockApp(services);
  await revealNetWorth();
}

test('states the change since the first snapshot', async () => {
  await renderTrend();
  expect(screen.getByText('+$60 since Mar 15')).toBeOnTheScreen();
});

test('gives the trend a text equivalent', async () => {
  await renderTrend();
  const name = 'Net worth trend, from $100 on March 15, 2027 to $160 on March 25, 2027';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('a drag shows the date and the total under the finger', async () => {
  await renderTrend();
  // fireGestureHandler always ends the gesture, which clears the selection.
  const { handlers } = getByGestureTestId('trendDrag') as PanGesture;
  await act(async () => handlers.onUpdate?.({ x: 0 } as never));

  expect(await screen.findByText('March 15, 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Net worth/ })).toHaveTextContent(/USD\$100/);
});
