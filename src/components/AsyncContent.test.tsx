import { fireEvent, screen } from '@testing-library/react-native';

import { VaultError } from '../core/errors';
import { AsyncContent } from './AsyncContent';
import { renderComponent } from './testing/renderComponent';
import { Text } from './Text';

function renderQuery(overrides) {
  const query = { data: undefined, error: undefined, isLoading: false, refetch() {}, ...overrides };
  renderComponent(
    <AsyncContent query={query} empty={<Text>Nothing here</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </AsyncContent>,
  );
}

test('an error takes precedence over loading and empty', () => {
  renderQuery({ error: new VaultError('vaultLocked', 'locked'), isLoading: true, data: [] });

  expect(screen.getByText(/The vault is locked/)).toBeOnTheScreen();
});

test('the text of an unexpected exception is not shown', () => {
  renderQuery({ error: new Error('SQLITE_IOERR') });

  expect(screen.getByText(/Something went wrong/)).not.toHaveTextContent(/SQLITE/);
});

test('Try again refetches', () => {
  const refetch = jest.fn();
  renderQuery({ error: new Error(), refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('loading takes precedence over empty', () => {
  renderQuery({ isLoading: true, data: [] });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty array shows the empty state', () => {
  renderQuery({ data: [] });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('content stays visible during a refetch', () => {
  renderQuery({ isLoading: true, data: ['Maya'] });

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});
