/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { storedItems } from './storage';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite/kv-store', () => require('./storage').storage);
jest.mock('socket.io-client', () => require('./socket'));
jest.mock('expo-haptics');
// gluestack imports React Native's deprecated SafeAreaView, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => undefined }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ]),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `fourscore://${path.replace(/^\//, '')}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
// Skia draws in the browser tests. Here the graph is a view that exposes its props and handlers.
jest.mock('react-native-graph', () => ({
  LineGraph: (props: object) =>
    require('react').createElement('LineGraph', { testID: 'line-graph', ...props }),
}));
// FlashList's own jestSetup is broken in 2.0.2, so only its measurements are replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
}));

configure({ asyncUtilTimeout: 10_000 });

// A response can arrive between two assertions, outside any other `act` scope.
notifyManager.setNotifyFunction((notify) => act(notify));

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  jest.clearAllMocks();
  storedItems.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
