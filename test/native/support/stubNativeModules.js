// Stubs the native side only. The JavaScript of the map and web view libraries runs as it is.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const stubs = {
    RNMapsAirModule: {},
    RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  };
  return { ...registry, getEnforcing: (name) => stubs[name] ?? registry.getEnforcing(name) };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      extra: {
        streetViewUrl: 'https://imagery.example/{lat}/{lon}',
        tripPlannerUrl: 'planner://add?name={name}',
        tripPlannerAppStoreUrl: 'https://store.example/ios',
        tripPlannerPlayStoreUrl: 'https://store.example/android',
      },
    },
  },
}));

jest.mock(
  '../../../generated/dataset.json',
  () => jest.requireActual('../../support/testDirectory.js').TEST_DATASET_FILE.dataset,
);
jest.mock(
  '../../../generated/datasetMeta.json',
  () => jest.requireActual('../../support/testDirectory.js').TEST_DATASET_FILE.meta,
);

// When this library sees a global Buffer, which a phone lacks, it assumes Node's TextDecoder too.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
