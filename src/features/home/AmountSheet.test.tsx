import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../components/testing/renderComponent';
import { AmountSheet } from './AmountSheet';

test('a second Return during a save does not save again', () => {
  const onSave = jest.fn(() => new Promise<void>(() => undefined));
  renderComponent(
    <AmountSheet
      isOpen
      onClose={jest.fn()}
      title="Savings"
      label="Balance"
      initialAmount="100"
      keyboardType="decimal-pad"
      describeAmount={(amount) => amount}
      onSave={onSave}
    />,
  );

  fireEvent(screen.getByLabelText('Balance'), 'submitEditing');
  fireEvent(screen.getByLabelText('Balance'), 'submitEditing');

  expect(onSave.mock.calls).toEqual([['100']]);
});
