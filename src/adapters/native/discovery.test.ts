import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

import { createDiscovery } from './discovery';

// The library's own JavaScript runs, on a fake of its native module.
jest.mock('react-native-zeroconf', () => {
  jest.requireActual('react-native').NativeModules.RNZeroconf = {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: jest.fn(),
    registerService: async (_type, _protocol, _domain, name) => ({ name: `${name} (2)` }),
    unregisterService: jest.fn(),
  };
  return jest.requireActual('react-native-zeroconf');
});

const nativeModule = NativeModules.RNZeroconf;

function resolveService(name: string, addresses = ['127.0.0.1']) {
  DeviceEventEmitter.emit('RNZeroconfResolved', { name, addresses, port: 4000 });
}

function startBrowsing(discovery = createDiscovery()) {
  const listener = jest.fn();
  return { listener, stopBrowsing: discovery.browseServices(listener) };
}

test('reports the IPv4 addresses of a resolved service', () => {
  const { listener } = startBrowsing();
  resolveService('peer', ['::1', '127.0.0.1']);
  expect(listener).toHaveBeenLastCalledWith([
    { name: 'peer', addresses: [{ host: '127.0.0.1', port: 4000 }] },
  ]);
});

test("ignores the service that the library's access check advertises", () => {
  const { listener } = startBrowsing();
  resolveService('rnzeroconf-1A2B3C4D');
  expect(listener).not.toHaveBeenCalled();
});

test('drops a service that disappears', () => {
  const { listener } = startBrowsing();
  resolveService('peer');
  DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'peer' });
  expect(listener).toHaveBeenLastCalledWith([]);
});

test('omits its own service under the name that the system assigned', async () => {
  const discovery = createDiscovery();
  await discovery.advertiseService('own', 4000);
  const { listener } = startBrowsing(discovery);
  resolveService('own (2)');
  expect(listener).toHaveBeenLastCalledWith([]);
});

test('unpublishes the name that the system assigned', async () => {
  const stopAdvertising = await createDiscovery().advertiseService('own', 4000);
  stopAdvertising();
  expect(nativeModule.unregisterService.mock.lastCall[0]).toBe('own (2)');
});

test('reports nothing after browsing stops', () => {
  const { listener, stopBrowsing } = startBrowsing();
  stopBrowsing();
  resolveService('peer');
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('local network access %s resolves %s', async (status, expectedResult) => {
  // On Android the library prompts before it reports a denial.
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  nativeModule.checkLocalNetworkAccess.mockResolvedValue(status);
  expect(await createDiscovery().requestLocalNetworkAccess()).toBe(expectedResult);
});

if (Platform.OS === 'ios') {
  test('waits for the answer to a prompt that outlasts the access check', async () => {
    AppState.currentState = 'inactive';
    nativeModule.checkLocalNetworkAccess
      .mockResolvedValueOnce('denied')
      .mockImplementationOnce(() => {
        AppState.currentState = 'active';
        return 'granted';
      });
    expect(await createDiscovery().requestLocalNetworkAccess()).toBe(true);
  });
}
