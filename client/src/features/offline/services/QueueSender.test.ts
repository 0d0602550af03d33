import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/shared/api/errors';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { buildQueuedEntry, openSyncQueue } from '../../../../../tests/support/offlineStorage';
import { QueueSender } from './QueueSender';

let stopSending;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => stopSending());

/** Stores `entries`, starts a sender and resolves after its first flush. */
async function flushEntries(entries, postEntry) {
  const device = createFakeAdapters();
  const syncQueue = await openSyncQueue(device);
  for (const entry of entries) {
    await syncQueue.saveEntry(entry);
  }
  await new Promise((onFlushEnd) => {
    stopSending = new QueueSender(syncQueue, { postEntry, onFlushEnd }).startSending();
  });
  return { readStoredEntries: async () => (await openSyncQueue(device)).getState().entries };
}

function rejectWithStatus(status) {
  return jest.fn().mockRejectedValue(new ApiError('error_code', status));
}

test.each([undefined, 401, 403, 429, 500, 503])(
  'status %s keeps the entry queued',
  async (status) => {
    const entry = buildQueuedEntry();

    const { readStoredEntries } = await flushEntries([entry], rejectWithStatus(status));

    expect(await readStoredEntries()).toEqual([entry]);
  },
);

test.each([400, 404, 409, 413])('status %s marks the entry as refused', async (status) => {
  const { readStoredEntries } = await flushEntries([buildQueuedEntry()], rejectWithStatus(status));

  expect(await readStoredEntries()).toMatchObject([{ status: 'refused' }]);
});

test('a refused entry is not sent again', async () => {
  const postEntry = rejectWithStatus(400);
  await flushEntries([buildQueuedEntry()], postEntry);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(postEntry).toHaveBeenCalledTimes(1);
});

test('entries that get a 500 do not block later ones', async () => {
  const entries = Array.from({ length: 10 }, () => buildQueuedEntry());
  const postEntry = rejectWithStatus(500);

  await flushEntries(entries, postEntry);

  expect(postEntry.mock.calls.flat()).toEqual(entries);
});

test('a 403 pauses the entries of its facility only', async () => {
  const deniedEntries = Array.from({ length: 10 }, () =>
    buildQueuedEntry({ facilityId: 'sunrise' }),
  );
  const otherEntry = buildQueuedEntry({ facilityId: 'riverside' });
  const postEntry = rejectWithStatus(403);

  await flushEntries([...deniedEntries, otherEntry], postEntry);

  const firstBatch = deniedEntries.slice(0, 4);
  expect(postEntry.mock.calls.flat()).toEqual([...firstBatch, otherEntry]);
});

test('an entry stays queued when its removal from storage fails', async () => {
  const entry = buildQueuedEntry();
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('The disk is full.'));

  const { readStoredEntries } = await flushEntries([entry], jest.fn());

  expect(await readStoredEntries()).toEqual([entry]);
});

test('the retry delay doubles from 1 second up to 60', async () => {
  const startTimeMs = Date.now();
  const attemptSeconds = [];
  await flushEntries([buildQueuedEntry()], async () => {
    attemptSeconds.push((Date.now() - startTimeMs) / 1000);
    throw new ApiError('server_error', 500);
  });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('nothing is sent while offline, and reconnecting retries at once', async () => {
  const postEntry = rejectWithStatus(undefined);
  await flushEntries([buildQueuedEntry()], postEntry);
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(600_000);

  onlineManager.setOnline(true);

  expect(postEntry).toHaveBeenCalledTimes(2);
});

test('returning to the foreground retries at once', async () => {
  const postEntry = rejectWithStatus(500);
  focusManager.setFocused(false);
  await flushEntries([buildQueuedEntry()], postEntry);

  focusManager.setFocused(true);

  expect(postEntry).toHaveBeenCalledTimes(2);
});

test('a stopped sender does not retry', async () => {
  const postEntry = rejectWithStatus(500);
  await flushEntries([buildQueuedEntry()], postEntry);

  stopSending();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(postEntry).toHaveBeenCalledTimes(1);
});
