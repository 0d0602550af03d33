// "Online" means that the server is reachable. The state lives in react-query's onlineManager, so
// that stale queries refetch when the server is reachable again.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Schemas } from './types';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

// By default NetInfo polls a third party's host, which says nothing about this server.
NetInfo.configure({ reachabilityShouldRun: () => false });

const probeListeners = new Set<() => void>();

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Call after a failed request. The probe decides, because one endpoint can fail on its own. */
export function requestProbe(): void {
  probeListeners.forEach((listener) => listener());
}

/** Keeps the online and foreground states current until the returned function is called. */
export function monitorConnectivity(apiUrl: string): () => void {
  let runningProbe: AbortController | undefined;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe() {
    runningProbe?.abort();
    runningProbe = undefined;
    clearTimeout(probeTimer);
  }

  function setReachable(isReachable: boolean) {
    cancelProbe();
    onlineManager.setOnline(isReachable);
    if (!isReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  async function probeServer() {
    if (runningProbe) {
      return;
    }
    runningProbe = new AbortController();
    const { signal } = runningProbe;
    const isReachable = await checkHealth(apiUrl, signal);
    if (!signal.aborted) {
      setReachable(isReachable);
    }
  }

  probeListeners.add(probeServer);
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      setReachable(false);
    } else {
      void probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      void probeServer();
    }
  });

  return function stopMonitoring() {
    probeListeners.delete(probeServer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    focusManager.setFocused(undefined);
    setReachable(true);
  };
}

function checkHealth(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  return axios
    .get<Schemas['Health']>('/health', { baseURL: apiUrl, timeout: PROBE_TIMEOUT_MS, signal })
    .then(({ data }) => data.status === 'ok')
    .catch(() => false);
}
