import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { FeatureSlot } from '../state/feature';
import { useAppDispatch, useAppSelector, useRuntime } from '../state/hooks';
import { navigateToTarget, useAppNavigation, type RouteName } from '../state/navigation';
import { setPendingRoute, type AppStatus } from '../state/sessionSlice';
import { useTheme } from '../theme/ThemeProvider';
import { FEATURES } from './features';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms are ordinary stack screens: a native modal would cover the sheets and the privacy cover.
const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

function renderScreens(kind: 'publicScreens' | 'screens' | 'forms'): ReactNode {
  const options = kind === 'forms' ? FORM_OPTIONS : undefined;
  return FEATURES.flatMap((feature) => Object.entries(feature[kind] ?? {})).map(
    ([name, screen]) => (
      <Stack.Screen key={name} name={name} component={screen as ComponentType} options={options} />
    ),
  );
}

function getInitialRouteName(status: AppStatus): RouteName {
  if (status.state === 'open') return status.isKitSetupPending ? 'KitSetup' : 'Tabs';
  if (status.state === 'empty') return 'Welcome';
  return status.state === 'selectingProfile' ? 'ProfilePicker' : 'Lock';
}

function PendingRouteOpener(): null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingRoute = useAppSelector((state) => state.session.pendingRoute);
  useEffect(() => {
    if (!pendingRoute) return;
    navigateToTarget(navigation, pendingRoute);
    dispatch(setPendingRoute(null));
  }, [dispatch, navigation, pendingRoute]);
  return null;
}

/** Mounted afresh for each status, so locking unmounts every screen with its decrypted state. */
export function RootNavigator({ status }: { status: AppStatus }): ReactNode {
  const { colorScheme, colors } = useTheme();
  const { autoLock } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const isOpen = status.state === 'open';

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      // TalkBack and keyboards activate controls without a touch.
      onStateChange={() => autoLock.recordActivity()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={getInitialRouteName(status)}
        screenOptions={{ headerShown: false }}
      >
        {isOpen ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ freezeOnBlur: true }} />
            {renderScreens('screens')}
            {renderScreens('forms')}
          </>
        ) : (
          renderScreens('publicScreens')
        )}
      </Stack.Navigator>
      {isReady && (isOpen || status.state === 'locked') && <PendingRouteOpener />}
      {isReady && isOpen && <FeatureSlot name="SessionEffects" />}
    </NavigationContainer>
  );
}
