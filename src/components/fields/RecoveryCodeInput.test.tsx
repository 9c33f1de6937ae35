import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { generateRecoveryCode, splitRecoveryCode } from '../../core/crypto/recoveryCode';
import { renderComponent } from '../testing/renderComponent';
import { RecoveryCodeInput } from './RecoveryCodeInput';

let nextByte = 0;
const GROUPS = splitRecoveryCode(
  generateRecoveryCode({
    getRandomBytes: (length) => Uint8Array.from({ length }, () => nextByte++),
  }),
);

function Form() {
  const [groups, setGroups] = useState([]);
  return <RecoveryCodeInput groups={groups} onChange={setGroups} />;
}

function enterGroup(groupNumber, text) {
  fireEvent.changeText(screen.getByLabelText(`Group ${groupNumber}`), text);
}

function getDisplayedGroups() {
  return screen.getAllByLabelText(/^Group \d$/).map((input) => input.props.value);
}

beforeEach(() => {
  renderComponent(<Form />);
});

test('a whole code pasted into any group fills all groups', () => {
  enterGroup(4, GROUPS.join(' - ').toLowerCase());

  expect(getDisplayedGroups()).toEqual(GROUPS);
});

test('a whole code pasted after typed characters replaces them', () => {
  enterGroup(1, 'XY');
  enterGroup(1, `XY${GROUPS.join('-')}`);

  expect(getDisplayedGroups()).toEqual(GROUPS);
});

test('a sixth typed character leaves the next group unchanged', () => {
  enterGroup(1, GROUPS.join(''));
  enterGroup(1, `${GROUPS[0]}Z`);

  expect(getDisplayedGroups()).toEqual(GROUPS);
});

test('a mistyped group is named as soon as it is complete', () => {
  enterGroup(3, `Z${GROUPS[2].slice(1)}`);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Group 3 has a typo/);
});

test('an incomplete group is not an error', () => {
  enterGroup(3, 'ZZZZ');

  expect(screen.queryByRole('alert')).toBeNull();
});
