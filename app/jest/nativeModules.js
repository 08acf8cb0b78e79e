// Stand-ins for the code that runs natively on a phone. Everything above them is the app's own,
// so a test stores in real SQLite and real files, and reaches a real server.

jest.mock('expo-sqlite', () => require('./native/sqlite'));
jest.mock('expo-file-system', () => require('./native/fileSystem'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./native/networking'));
jest.mock('expo/fetch', () => require('./native/fetch'));
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

jest.mock('@react-native-async-storage/async-storage', () => {
  const { preferences } = require('./native/disk');
  return {
    getItem: async (key) => preferences.get(key) ?? null,
    setItem: async (key, value) => void preferences.set(key, value),
    removeItem: async (key) => void preferences.delete(key),
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./native/disk');
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
      keychain.set(key, value);
    },
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: require('./native/radio').connected }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-fetch', () => ({
  BackgroundFetchResult: { NoData: 1, NewData: 2, Failed: 3 },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-location', () => {
  const allowed = () => jest.fn(async () => ({ granted: true }));
  let started = false;
  return {
    Accuracy: { High: 4 },
    hasServicesEnabledAsync: jest.fn(async () => true),
    getForegroundPermissionsAsync: allowed(),
    getBackgroundPermissionsAsync: allowed(),
    requestForegroundPermissionsAsync: allowed(),
    requestBackgroundPermissionsAsync: allowed(),
    startLocationUpdatesAsync: jest.fn(async () => void (started = true)),
    stopLocationUpdatesAsync: jest.fn(async () => void (started = false)),
    hasStartedLocationUpdatesAsync: async () => started,
  };
});

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./native/imageManipulator'));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: require('./native/view')('CameraView', ['takePictureAsync']),
}));

jest.mock('react-native-webview', () => ({
  WebView: require('./native/view')('WebView', ['injectJavaScript']),
}));
jest.mock('react-native-signature-canvas', () => require('./native/signatureCanvas'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: require('./native/view')('MapView', ['fitToCoordinates']),
  Marker: 'Marker',
}));
jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Otherwise the fonts load, and the app renders again, outside the test's `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
