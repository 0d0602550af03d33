import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { buildQueuedEntry, listStorageKeys, openSyncQueue } from '../support/offlineStorage';
import { confirmDateTime, pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';
import { respondWithError, respondWithHtml } from './support/FakeNetwork';
import {
  addPulse,
  createOccupiedWard,
  fetchVitals,
  openWardList,
  waitForEmptyQueue,
} from './support/offlineWard';
import { advanceClock, suspendApp } from './support/phone';

const HOUR_MS = 3_600_000;

test('an entry that is queued when the app is killed is sent at the next start', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network, terminateApp, relaunchApp } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');

  terminateApp();
  network.fault = undefined;
  await relaunchApp();

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test('an entry that is sent after a restart reaches the stored ward before it is reopened', async () => {
  const { nurse } = await createOccupiedWard();
  const { network, terminateApp, relaunchApp, readStoredJson } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('135');
  terminateApp();
  network.fault = undefined;

  await relaunchApp('/more');
  // The list row, the chart header and the chart's entries.
  await waitFor(async () => expect((await readStoredJson()).match(/"pulse":135/g)).toHaveLength(3));
  network.setAirplaneMode(true);
  await pressControl('tab', 'Patients');

  expect(await screen.findByText('Pulse 135')).toBeOnTheScreen();
});

test('an entry is stored once when the app is killed in the middle of its request', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network, terminateApp, relaunchApp } = await openWardList(nurse);
  network.entryFault = (_response, forwardRequest) => forwardRequest();
  await addPulse('88');
  await waitFor(() => expect(network.entryBodies).toHaveLength(1));

  terminateApp();
  network.entryFault = undefined;
  await relaunchApp();

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test('an entry whose response is lost is resent unchanged and stored once', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.dropNextEntryResponse();

  await addPulse('88');

  await waitForEmptyQueue();
  expect(network.entryBodies).toEqual([network.entryBodies[0], network.entryBodies[0]]);
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test('an entry that gets a 500 stays queued until a retry succeeds', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.entryFault = respondWithError(500);
  await addPulse('88');
  await screen.findByText('Not sent yet · trying again');

  network.entryFault = undefined;

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test.each([
  ['a login page', respondWithHtml(200)],
  ['other JSON', (response) => response.end('{"success":true}')],
])('a 200 with %s does not confirm an entry', async (_description, entryFault) => {
  const { nurse } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.entryFault = entryFault;

  await addPulse('88');

  await screen.findByText('Not sent yet · trying again');
  expect(await listStorageKeys('queue')).toHaveLength(1);
});

test('an entry taken before a discharge is stored after it', async () => {
  const { nurse, doctor, visit } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');

  await doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  network.setAirplaneMode(false);

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test('a phone that is 3 hours fast records the real time', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const realTimeMs = Date.now();
  advanceClock(3 * 60);
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);

  await addPulse('88');
  network.setAirplaneMode(false);

  await waitForEmptyQueue();
  const [entry] = await fetchVitals(nurse, visit);
  expect(Date.parse(entry.taken_at) / HOUR_MS).toBeCloseTo(realTimeMs / HOUR_MS, 1);
});

test('a start without a connection applies the stored clock offset', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network, terminateApp, relaunchApp } = await openWardList(nurse);
  network.setAirplaneMode(true);
  terminateApp();
  const realTimeMs = Date.now();
  advanceClock(3 * 60);
  await AsyncStorage.setItem('wardbook.serverOffsetMs', String(-3 * HOUR_MS));
  await relaunchApp();

  await addPulse('88');
  network.setAirplaneMode(false);

  await waitForEmptyQueue();
  const [entry] = await fetchVitals(nurse, visit);
  expect(Date.parse(entry.taken_at) / HOUR_MS).toBeCloseTo(realTimeMs / HOUR_MS, 1);
});

test('a failed storage write is shown, and the form keeps its values', async () => {
  const { nurse } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  await pressButton('Add vitals for Ramesh Kulkarni');
  await typeText('Pulse', '88');

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('The disk is full.')),
    async () => {
      await pressButton('Save vitals');
      await screen.findByText(/^Not saved: this phone could not store the entry/);
    },
  );

  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('88');
  expect(network.entryBodies).toEqual([]);
});

test('a confirmed note stays on screen when the connection drops before the refetch', async () => {
  const { nurse } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  await pressButton(/^A-01/);
  await pressButton('Add note');
  await typeText('Note', 'Slept well');
  network.entryFault = async (response, forwardRequest) => {
    network.fault = respondWithHtml(200);
    (await forwardRequest()).pipe(response);
  };

  await pressButton('Save note');
  await screen.findByText(/^Offline/);
  await waitForEmptyQueue();
  await pressControl('tab', 'Notes');

  expect(await screen.findAllByText('Slept well')).toHaveLength(1);
  expect(screen.queryByText('Queued')).not.toBeOnTheScreen();
});

test('a backlog of 200 entries is sent with one request each', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { device, network, terminateApp, relaunchApp } = await openWardList(nurse);
  terminateApp();
  const { userId, facilityId } = nurse.session;
  const syncQueue = await openSyncQueue(device, userId);
  for (let index = 0; index < 200; index++) {
    await syncQueue.saveEntry(buildQueuedEntry({ userId, facilityId, visit }));
  }

  await relaunchApp();

  await waitForEmptyQueue();
  expect(network.entryBodies).toHaveLength(200);
  expect(await fetchVitals(nurse, visit)).toHaveLength(200);
});

test('an entry whose key was locked at the start is sent on return to the foreground', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { userId, facilityId } = nurse.session;
  const device = createFakeAdapters();
  await (
    await openSyncQueue(device, userId)
  ).saveEntry(buildQueuedEntry({ userId, facilityId, visit }));
  jest.spyOn(device.cipher, 'decryptBytes').mockRejectedValueOnce(new Error('Keychain is locked.'));
  await launchApp({ account: nurse, device });
  await screen.findByText('1 entry cannot be read');

  suspendApp(0);

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});

test('an unreadable entry is reported and can be discarded', async () => {
  const { nurse } = await createOccupiedWard();
  await AsyncStorage.setItem(`wardbook.queue.${nurse.session.userId}.entry`, 'not a ciphertext');
  await openWardList(nurse);

  await pressButton('1 entry cannot be read');
  await pressButton('Discard');

  await screen.findByText('Discarded');
  expect(await listStorageKeys('queue')).toEqual([]);
});

describe('a refused entry', () => {
  test('shows its reason and does not block the entries around it', async () => {
    const { nurse, admin, visits } = await createOccupiedWard(3);
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await addPulse('81', 'Ramesh Kulkarni');
    await addPulse('82', 'Farida Shaikh');
    await addPulse('83', 'Joseph Mathew');

    await admin.api.post(`/visits/${visits[1].id}/cancel`, { reason: 'Wrong patient' });
    network.setAirplaneMode(false);
    await pressButton(/1 entry was not accepted/);

    await screen.findByText('1 entry is only on this phone');
    expect(screen.getByText('Pulse 82')).toBeOnTheScreen();
    expect(screen.getByText(/^This admission was cancelled/)).toBeOnTheScreen();
    expect(await fetchVitals(nurse, visits[0])).toMatchObject([{ pulse: 81 }]);
    expect(await fetchVitals(nurse, visits[2])).toMatchObject([{ pulse: 83 }]);
  });

  /** Queues a pulse of 88 after the patient's discharge, and opens the unsent entries. */
  async function openRefusedEntry() {
    const { nurse, doctor, visit } = await createOccupiedWard();
    const { network, device } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
    await addPulse('88');
    network.setAirplaneMode(false);
    await pressButton('1 entry was not accepted');
    return { nurse, visit, device };
  }

  test('is stored once after its time is fixed', async () => {
    const { nurse, visit } = await openRefusedEntry();

    await pressButton('Fix');
    await pressButton(/^\d+:\d\d [ap]m$/);
    // The UTC digits, read as Indian Standard Time, name a time 5.5 hours ago.
    await confirmDateTime(new Date().toISOString().slice(0, 16).replace('T', ' '));
    await pressButton('Save and send again');

    await screen.findByText('Nothing waiting');
    expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
  });

  test('is discarded after a confirmation that names the patient', async () => {
    const { device } = await openRefusedEntry();

    await pressButton('Discard');

    await screen.findByText('Nothing waiting');
    expect(device.dialogs.shownConfirmations).toMatchObject([
      { title: 'Discard this entry for Ramesh Kulkarni?' },
    ]);
    expect(await listStorageKeys('queue')).toEqual([]);
  });
});
