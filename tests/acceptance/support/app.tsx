import './queryTimers';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import WebSocket from 'ws';

import { AppProviders } from '@/AppProviders';
import { writeSession } from '@/shared/session/sessionStorage';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import type { Account } from '../../support/hospital';
import { waitPastImminentMidnight } from '../../support/time';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(waitPastImminentMidnight);

beforeEach(async () => {
  // Responses of the real server arrive outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
});

/** Connects to a path that the test server refuses. */
class RefusedWebSocket extends WebSocket {
  constructor(url: string) {
    super(`${url}/refused`);
  }
}

interface LaunchOptions {
  /** Stores this account's session first. Without it, the app starts with what `device` holds. */
  account?: Pick<Account, 'session'>;
  initialUrl?: string;
  /** Pass the device of an earlier launch to restart the app on the same phone. */
  device?: ReturnType<typeof createFakeAdapters>;
  apiUrl?: string;
  /** Off by default, so that a change through the API does not race with the test's next step. */
  hasLiveUpdates?: boolean;
}

/** Renders the app's real routes against the test server. */
export async function launchApp({
  account,
  initialUrl = '/',
  device = createFakeAdapters(),
  apiUrl = process.env.TEST_API_URL!,
  hasLiveUpdates = false,
}: LaunchOptions = {}) {
  Object.assign(globalThis, { WebSocket: hasLiveUpdates ? WebSocket : RefusedWebSocket });
  if (account) {
    await writeSession(device.secureStore, account.session);
  }
  const app = renderRouter('client/src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders apiUrl={apiUrl} deviceAdapters={device}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter installs fake timers, under which real requests never complete.
  jest.useRealTimers();
  // A failed query prints `toJSON()`. The element tree of the whole app has thousands of lines.
  const getElementTree = app.toJSON;
  app.toJSON = () => listTexts(getElementTree());
  return { device, terminateApp: app.unmount };
}

function listTexts(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return (Array.isArray(node) ? node : (node?.children ?? [])).flatMap(listTexts);
}
