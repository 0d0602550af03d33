import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '@/Root';
import { authBrowser } from '@/shared/device/adapters/authBrowser';
import type { DeviceAdapters } from '@/shared/device/DeviceContext';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeLocalAuthentication } from '../fakes/FakeLocalAuthentication';

// The browser tests store the address of their own server under this key.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

const deviceAdapters: DeviceAdapters = {
  ...createFakeAdapters(),
  authBrowser,
  camera: new FakeCamera(localStorage.getItem('preview.cameraPermission') !== 'denied'),
  dialogs: {
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  localAuthentication: Object.assign(new FakeLocalAuthentication(), {
    isScreenLockSet: localStorage.getItem('preview.screenLock') !== 'none',
    shouldAuthenticate: localStorage.getItem('preview.unlockPrompt') !== 'cancelled',
  }),
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
};

// Single sign-on returns to a popup, which hands its address to the window that opened it.
maybeCompleteAuthSession();

registerRootComponent(() => <Root apiUrl={apiUrl} deviceAdapters={deviceAdapters} />);
