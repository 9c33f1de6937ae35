import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @gluestack-ui/toast reads React Native's deprecated SafeAreaView. Every other warning still shows.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => key !== 'safe-area-view-deprecated' && warnOnce(key, message),
  };
});

// Reanimated is slow to load, so only tests that import it set it up.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  return reanimated;
});

// FlashList's own jestSetup is broken in 2.0.2. These sizes render about 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The preset's default is 750 points wide with 200% text.
const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });
});

// Unlocking runs PBKDF2, which can exceed the default of one second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
