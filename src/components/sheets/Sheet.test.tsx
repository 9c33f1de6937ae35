import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Input } from '../fields/Input';
import { renderComponent } from '../testing/renderComponent';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

function SheetButton({ title, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet {...sheetProps} title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function openSheet(title) {
  fireEvent.press(screen.getByRole('button', { name: `Open ${title}` }));
}

function listExposedTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

function getCoveredButton(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

test('Escape closes the sheet', () => {
  const { appLifecycle } = renderComponent(<SheetButton title="Menu" />);
  openSheet('Menu');

  act(() => appLifecycle.pressEscapeKey());

  expect(listExposedTitles()).toEqual([]);
});

test('Escape leaves a sheet open that is not dismissible', () => {
  const { appLifecycle } = renderComponent(<SheetButton title="Menu" isDismissible={false} />);
  openSheet('Menu');

  act(() => appLifecycle.pressEscapeKey());

  expect(listExposedTitles()).toEqual(['Menu']);
});

test('a button behind the sheet takes no keyboard focus', () => {
  renderComponent(<SheetButton title="Menu" />);

  openSheet('Menu');

  expect(getCoveredButton('Open Menu')).toBeDisabled();
  expect(getCoveredButton('Open Menu')).toHaveProp('focusable', false);
});

test('an input behind the sheet takes no typing', () => {
  renderComponent([<Input key="input" aria-label="Name" />, <SheetButton key="" title="Menu" />]);

  openSheet('Menu');

  expect(screen.getByLabelText('Name', { includeHiddenElements: true })).toBeDisabled();
});

test('closing the sheet enables the controls behind it', () => {
  renderComponent(<SheetButton title="Menu" />);
  openSheet('Menu');

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.getByRole('button', { name: 'Open Menu' })).toBeEnabled();
});

test('the screen reader moves to the title', async () => {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  renderComponent(<SheetButton title="Menu" />);

  openSheet('Menu');

  await waitFor(() => expect(sendEvent).toHaveBeenCalled());
  const [[view, eventType]] = sendEvent.mock.calls;
  expect([view.props.children, eventType]).toEqual(['Menu', 'focus']);
});

test('the screen reader returns to the button that opened the sheet', async () => {
  renderComponent(<SheetButton title="Menu" />);
  openSheet('Menu');
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  await waitFor(() => expect(sendEvent).toHaveBeenCalled());
  const [[view, eventType]] = sendEvent.mock.calls;
  expect([view.props.accessibilityLabel, eventType]).toEqual(['Open Menu', 'focus']);
});

describe('with a second sheet above the first', () => {
  function openBothSheets() {
    const { appLifecycle } = renderComponent(
      <SheetButton title="Lower">
        <SheetButton title="Upper" />
      </SheetButton>,
    );
    openSheet('Lower');
    openSheet('Upper');
    return appLifecycle;
  }

  test('a screen reader reaches only the upper one', () => {
    openBothSheets();

    expect(listExposedTitles()).toEqual(['Upper']);
  });

  test('the lower one takes no keyboard focus', () => {
    openBothSheets();

    expect(getCoveredButton('Open Upper')).toBeDisabled();
  });

  test('Escape closes only the upper one', () => {
    const appLifecycle = openBothSheets();

    act(() => appLifecycle.pressEscapeKey());

    expect(listExposedTitles()).toEqual(['Lower']);
  });
});

describe('when another screen is pushed', () => {
  function pushScreenOverSheet() {
    const navigation = createNavigationContainerRef();
    renderComponent(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => <SheetButton title="Menu" />}</Stack.Screen>
          <Stack.Screen name="Detail">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    openSheet('Menu');
    act(() => navigation.navigate('Detail'));
    return navigation;
  }

  test('the sheet does not cover it', () => {
    pushScreenOverSheet();

    expect(listExposedTitles()).toEqual([]);
  });

  test('the sheet returns with its own screen', () => {
    const navigation = pushScreenOverSheet();

    act(() => navigation.goBack());

    expect(listExposedTitles()).toEqual(['Menu']);
  });
});
