import './device/frameColorScheme';

import { registerRootComponent } from 'expo';

import { App } from '../src/app/App';
import { createDeviceControls } from './device/createDeviceControls';
import { launchDevice } from './device/launchDevice';

void launchDevice().then((device) => {
  registerRootComponent(() => <App services={device.services} views={device.views} />);
  window.deviceControls = createDeviceControls(device);
});
