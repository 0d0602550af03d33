import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import '@/shared/i18n/setup';

import { globalAgent } from 'node:http';
import WebSocket from 'ws';

// FlashList's own setup replaces the list with an export that the package does not have.
jest.dontMock('@shopify/flash-list');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

Object.assign(globalThis, { WebSocket });

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// Keep-alive sockets outlive a test file, and each file's copy of axios adds listeners to them.
afterAll(() => globalAgent.destroy());
