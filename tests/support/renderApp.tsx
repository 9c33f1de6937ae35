import { render, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../src/app/App';
import { enterPin } from './appActions';
import { createTestServices, type TestServices } from './createTestServices';
import { createTestVault, type TestVaultOptions } from './createTestVault';
import { createFakeNativeViews, FakeCamera } from './fakeNativeViews';

let unmountApps: (() => Promise<void>) | undefined;

afterEach(() => {
  unmountApps = undefined;
});

/**
 * Launches the app on each device and waits for its first screen. It first unmounts the apps that
 * are running and restarts each device's process, which ends any session that a test holds.
 * Testing Library sends events to one tree only, so the devices share it: use each one's `screen`.
 */
export async function renderApps(devices: TestServices[]) {
  // The app updates after real I/O at any time, so tests wait for results instead of using act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await unmountApps?.();
  for (const services of devices) {
    await services.restartProcess();
    services.appLifecycle.isSplashScreenVisible = true;
  }

  const apps = devices.map((services) => ({ services, camera: new FakeCamera() }));
  const tree = render(
    <View>
      {apps.map(({ services, camera }, index) => (
        <View key={index} testID={`device-${index}`}>
          <App services={services} views={createFakeNativeViews(services.fileSystem, camera)} />
        </View>
      ))}
    </View>,
  );
  unmountApps = tree.unmountAsync;
  for (const { appLifecycle } of devices) {
    await waitFor(() => expect(appLifecycle.isSplashScreenVisible).toBe(false));
  }
  return apps.map((app, index) => ({
    ...app,
    screen: within(tree.getByTestId(`device-${index}`)),
  }));
}

/** Launches, or relaunches, the app on one device: by default a fresh install. */
export async function renderApp(services = createTestServices()) {
  const [app] = await renderApps([services]);
  return app!;
}

/** Launches the app on a device whose vault has one profile, enters the PIN and waits for Home. */
export async function launchAndUnlockApp(services: TestServices, pin?: string) {
  const app = await renderApp(services);
  await enterPin(pin, app.screen);
  await app.screen.findByRole('tab', { name: 'Home' });
  return app;
}

/** Creates a vault, then launches and unlocks the app. */
export async function renderUnlockedApp(options: TestVaultOptions = {}) {
  const { services, recoveryCode, recordIds } = await createTestVault(options);
  return { ...(await launchAndUnlockApp(services, options.pin)), recoveryCode, recordIds };
}
