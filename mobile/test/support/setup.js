// Replaces the device, and nothing else.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { camera } from './camera.js';
import { resetDevice } from './device.js';
import { nfc } from './nfc.js';
import { photos } from './photos.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => require('./device.js').netInfoModule);
jest.mock('expo-camera', () => require('./camera.js').cameraModule);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./photos.js').fileSystemModule);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-manipulator', () => require('./photos.js').manipulatorModule);
jest.mock('expo-image-picker', () => require('./photos.js').pickerModule);
jest.mock('expo-secure-store', () => require('./device.js').secureStoreModule);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// Nothing is laid out here, so the list is told of a tall screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// The query cache's five-minute timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(async () => {
  // Replies from a real server arrive when they will, which React would warn about each time.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  camera.reset();
  nfc.reset();
  photos.reset();
  resetDevice();
  await AsyncStorage.clear();
});
