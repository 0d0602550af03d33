import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import {
  buildQueuedEntry,
  listStorageKeys,
  openSyncQueue,
} from '../../../../../tests/support/offlineStorage';
import { StorageCipher } from './StorageCipher';

// Phones hold data in this format. Never edit these values; add a fixture for a new version.
const VERSION_1_KEY = 'AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE=';
const VERSION_1_CIPHERTEXT =
  'Ww+CyqyD7Xt80eMV30Rqr+CLLD7t1eDV1OarkYu7ACOmalVnCooxENMCemRACImC5PGXTeUEoYrzm3mqzvWxapLJ2V6t3cBzaxfKFLQMB+4FiMyJWnHsmz6wfkP4srUzS3ajTrg21Ab7J8oxKtRW3p+Rb1QfszO5ycXlcWbEDpjCZz233ARc3OZ+UZ/JvKGOtnZzruuIo8a3bmJBYi/v4s8uT2JaQu7nIhBmgKurPmeugzN7rNln0n+5ZdSLjSugJ/djj/11usTN8rpFxO85rz6F0Sxme5wmCb8GKhxGbn/km9wJasMOhL6OJjm6xhLi3XEeXu38Nxo9X29rJXorBhhh6JrUW/w9CvL5YQ2k7g9E/9o0b1cEYTUfMQkzJC4DQGdx1tRQeDlP4Y9/69wJmrEdbN50weWZ0VhyHz/ThmTH2nwYZNaosOlxM7ICRWPt';

beforeEach(() => AsyncStorage.clear());

test('an entry stored in format version 1 opens', async () => {
  const device = createFakeAdapters();
  await device.secureStore.setItem('wardbook.storageKey', VERSION_1_KEY);
  await AsyncStorage.setItem('wardbook.queue.nurse.entry', VERSION_1_CIPHERTEXT);

  const syncQueue = await openSyncQueue(device);

  expect(syncQueue.getState().entries).toEqual([
    {
      id: 'entry',
      kind: 'note',
      body: {
        id: 'entry',
        kind: 'progress',
        text: 'बुखार कम है',
        written_at: '2027-01-08T04:00:00.000Z',
      },
      userId: 'nurse',
      facilityId: 'sunrise',
      facilityName: 'Sunrise Hospital',
      visit: {
        id: 'visit',
        ward_id: 'ward',
        bed_label: 'A-01',
        spo2_scale: 1,
        patient: {
          id: 'patient',
          name: 'Ramesh Kulkarni',
          sex: 'male',
          age: { value: 64, unit: 'years' },
          org_patient_id: '004182',
        },
      },
      queuedAt: '2027-01-08T04:00:00.000Z',
      status: 'queued',
    },
  ]);
});

test('the first entries, saved concurrently, share one key and load oldest first', async () => {
  const device = createFakeAdapters();
  const syncQueue = await openSyncQueue(device);
  const olderEntry = buildQueuedEntry({ queuedAt: '2027-01-08T04:00:00Z' });
  const newerEntry = buildQueuedEntry({ queuedAt: '2027-01-08T05:00:00Z' });

  await Promise.all([syncQueue.saveEntry(newerEntry), syncQueue.saveEntry(olderEntry)]);

  expect((await openSyncQueue(device)).getState().entries).toEqual([olderEntry, newerEntry]);
});

test('a damaged entry stays stored and does not hide the others', async () => {
  const device = createFakeAdapters();
  const entry = buildQueuedEntry();
  await (await openSyncQueue(device)).saveEntry(entry);
  await AsyncStorage.setItem('wardbook.queue.nurse.damaged', 'not a ciphertext');

  const { entries, unreadableKeys } = (await openSyncQueue(device)).getState();

  expect(entries).toEqual([entry]);
  expect(unreadableKeys).toEqual(['wardbook.queue.nurse.damaged']);
  expect(await listStorageKeys('queue')).toHaveLength(2);
});

test('an entry of an unknown format version is unreadable', async () => {
  const device = createFakeAdapters();
  const storedEntry = { version: 999, entry: buildQueuedEntry() };
  const ciphertext = await new StorageCipher(device).encryptJson(storedEntry);
  await AsyncStorage.setItem('wardbook.queue.nurse.newer', ciphertext);

  const syncQueue = await openSyncQueue(device);

  expect(syncQueue.getState().unreadableKeys).toEqual(['wardbook.queue.nurse.newer']);
});

test('a failed read of the secure store does not replace the key', async () => {
  const device = createFakeAdapters();
  const entry = buildQueuedEntry();
  await (await openSyncQueue(device)).saveEntry(entry);
  jest.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked.'));
  await openSyncQueue(device);

  expect((await openSyncQueue(device)).getState().entries).toEqual([entry]);
});

test('discarding unreadable entries keeps one that can be read by then', async () => {
  const device = createFakeAdapters();
  const entry = buildQueuedEntry();
  await (await openSyncQueue(device)).saveEntry(entry);
  jest.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked.'));
  const syncQueue = await openSyncQueue(device);

  await syncQueue.discardUnreadableEntries();

  expect(syncQueue.getState().entries).toEqual([entry]);
  expect(await listStorageKeys('queue')).toHaveLength(1);
});

test('another user learns only that a colleague has entries', async () => {
  const device = createFakeAdapters();
  await (await openSyncQueue(device, 'nurse')).saveEntry(buildQueuedEntry({ userId: 'nurse' }));

  const syncQueue = await openSyncQueue(device, 'doctor');

  expect(syncQueue.getState()).toEqual({
    entries: [],
    unreadableKeys: [],
    hasColleagueEntries: true,
  });
});
