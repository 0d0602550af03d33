import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import type { DeviceAdapters } from '@/shared/device/DeviceContext';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeCamera } from '../fakes/FakeCamera';

// The browser tests store the address of their own server under this key.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

const deviceAdapters: DeviceAdapters = {
  ...createFakeAdapters(),
  camera: new FakeCamera(localStorage.getItem('preview.cameraPermission') !== 'denied'),
  dialogs: {
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
};

registerRootComponent(() => <Root apiUrl={apiUrl} deviceAdapters={deviceAdapters} />);
