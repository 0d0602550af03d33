import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { requestProbe } from '@/shared/api/connectivity';

import { listChangedKeys } from './changedKeys';
import { LiveChannel, type Alert, type ChannelCredentials, type LiveEvent } from './LiveChannel';
import { ALL_QUERIES, RefetchScheduler } from './RefetchScheduler';

export type LiveStatus = 'connecting' | 'live' | 'polling';

export const POLL_INTERVAL_MS = 30_000;
// Covers an event that the server dropped, and counts that change with time alone.
const LIVE_POLL_INTERVAL_MS = 60_000;
const ACCESS_ENDED_CLOSE_CODES: unknown[] = [4401, 4403];

interface LiveUpdateOptions {
  credentials: ChannelCredentials;
  queryClient: QueryClient;
  onStatusChange: (status: LiveStatus) => void;
  onAlert: (alert: Alert) => void;
}

/** Keeps the cache current in the foreground, until the returned function is called. */
export function startLiveUpdates({
  credentials,
  queryClient,
  onStatusChange,
  onAlert,
}: LiveUpdateOptions): () => void {
  const scheduler = new RefetchScheduler(queryClient);
  const channel = new LiveChannel(credentials, {
    onEvent: handleEvent,
    onDisconnect: handleDisconnect,
  });
  let status: LiveStatus;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function setStatus(nextStatus: LiveStatus) {
    status = nextStatus;
    onStatusChange(status);
    clearInterval(pollTimer);
    pollTimer = setInterval(
      () => scheduler.scheduleRefetch(ALL_QUERIES),
      status === 'live' ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    );
  }

  function handleEvent(event: LiveEvent) {
    switch (event.type) {
      case 'ready':
        setStatus('live');
        scheduler.scheduleRefetch(ALL_QUERIES);
        break;
      case 'occupancy.changed':
        listChangedKeys(queryClient, event).forEach((key) => scheduler.scheduleRefetch(key));
        break;
      case 'access.changed':
        void queryClient.invalidateQueries();
        break;
      case 'alert.raised':
        onAlert(event);
    }
  }

  function handleDisconnect(closeCode?: number) {
    if (ACCESS_ENDED_CLOSE_CODES.includes(closeCode)) {
      // The 401 or 403 response makes the app sign out or leave the facility.
      void queryClient.invalidateQueries({ queryKey: ['facility'] });
    }
    if (status !== 'polling') {
      setStatus('polling');
      requestProbe();
    }
  }

  function suspendUpdates() {
    channel.close();
    clearInterval(pollTimer);
  }

  function updateConnection() {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      setStatus('connecting');
      channel.open();
    } else {
      suspendUpdates();
    }
  }

  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  const unsubscribeFromOnlineState = onlineManager.subscribe(updateConnection);
  updateConnection();

  return function stopLiveUpdates() {
    unsubscribeFromFocus();
    unsubscribeFromOnlineState();
    suspendUpdates();
    scheduler.stop();
  };
}
