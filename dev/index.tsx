import './device/frameColorScheme';

import { registerRootComponent } from 'expo';
import { Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { createDeviceControls } from './device/createDeviceControls';
import { launchDevice } from './device/launchDevice';

void launchDevice().then((device) => {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <SafeAreaView>
        <Text>Kinfolio</Text>
      </SafeAreaView>
    </SafeAreaProvider>
  ));
  window.deviceControls = createDeviceControls(device);
});
