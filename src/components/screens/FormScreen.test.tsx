import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { FormScreen } from './FormScreen';

const QUESTION = 'Discard your changes?';
const Stack = createNativeStackNavigator();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderForm({ hasChanges }) {
  const navigationRef = createNavigationContainerRef();
  renderComponent(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {({ navigation }) => (
            <FormScreen
              title="New record"
              hasChanges={hasChanges}
              onClose={navigation.goBack}
              onSave={navigation.goBack}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigationRef;
}

test('a form without changes closes at once', () => {
  const navigation = renderForm({ hasChanges: false });

  pressButton('Close');

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('Discard leaves the form without a second question', () => {
  const navigation = renderForm({ hasChanges: true });

  pressButton('Close');
  pressButton('Discard');

  expect(navigation.getCurrentRoute().name).toBe('List');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('Keep editing returns to the form', () => {
  renderForm({ hasChanges: true });

  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByText('New record')).toBeOnTheScreen();
});

test.each([
  ['a swipe', (navigation) => navigation.dispatch(StackActions.pop())],
  ['a system back', (navigation) => navigation.goBack()],
])('%s with changes asks first', (_name, leaveForm) => {
  const navigation = renderForm({ hasChanges: true });

  act(() => leaveForm(navigation));

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Form');
});

test('leaving after a save does not ask', () => {
  const navigation = renderForm({ hasChanges: true });

  pressButton('Save');

  expect(navigation.getCurrentRoute().name).toBe('List');
});
