import { screen, waitFor } from '@testing-library/react-native';

import { readSession, writeSession } from '@/shared/session/sessionStorage';

import { createFacility } from '../support/hospital';
import { listStorageKeys } from '../support/offlineStorage';
import { pressButton, pressControl } from './support/actions';
import { respondWithError } from './support/FakeNetwork';
import {
  addPulse,
  createOccupiedWard,
  fetchVitals,
  openWardList,
  waitForEmptyQueue,
} from './support/offlineWard';
import { verifyMobile } from './support/signIn';

async function signOut() {
  await pressControl('tab', 'More');
  await pressButton(/^Settings/);
  await pressButton('Sign out');
  await screen.findByLabelText('Mobile number');
}

function waitForErasedCache() {
  return waitFor(async () => expect(await listStorageKeys('cache')).toEqual([]));
}

test('an entry that gets a 401 is sent after its author signs in again', async () => {
  const { nurse, doctor, visit } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');
  await nurse.api.post('/auth/logout');
  network.setAirplaneMode(false);

  await verifyMobile(nurse.mobile);
  await pressButton(/^Sunrise Hospital/);

  await waitForEmptyQueue();
  expect(await fetchVitals(doctor, visit)).toMatchObject([{ pulse: 88, author_id: nurse.staffId }]);
});

test('sign-out warns of an unsent entry, keeps it and erases the cache', async () => {
  const { nurse } = await createOccupiedWard();
  const { network, device } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');

  await signOut();

  await waitForErasedCache();
  expect(device.dialogs.shownConfirmations[0].message).toMatch(/^1 entry has not been sent/);
  expect(await listStorageKeys('queue')).toHaveLength(1);
});

test("another user is told of a colleague's entry, and neither sees nor sends it", async () => {
  const { nurse, doctor } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');
  await signOut();
  network.fault = undefined;

  await verifyMobile(doctor.mobile);
  await pressButton(/^Sunrise Hospital/);
  await pressControl('tab', 'More');
  await pressButton(/^Unsent entries/);

  await screen.findByText('Nothing waiting');
  expect(screen.getByText(/^A colleague has unsent entries/)).toBeOnTheScreen();
  expect(network.entryBodies).toEqual([]);
  expect(await listStorageKeys('queue')).toHaveLength(1);
});

test('after a facility switch an entry is sent to its own facility', async () => {
  const { nurse, visit } = await createOccupiedWard();
  await createFacility(nurse, 'Riverside Clinic');
  const { network } = await openWardList(nurse);
  network.entryFault = respondWithError(500);
  await addPulse('88');
  await pressButton('Sunrise Hospital, switch facility');
  await pressButton(/^Riverside Clinic/);
  await pressControl('tab', 'More');
  await pressButton('Riverside Clinic, switch facility');
  await screen.findByText(/^1 entry for Sunrise Hospital has not been sent/);

  network.entryFault = undefined;

  await waitForEmptyQueue();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88, author_id: nurse.staffId }]);
});

test('a deactivated author is told that an entry is unsent, and the cache is erased', async () => {
  const { nurse, admin } = await createOccupiedWard();
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('88');

  await admin.api.patch(`/staff/${nurse.staffId}`, { active: false });
  network.setAirplaneMode(false);

  await screen.findByText(/^1 entry was not sent, because you no longer have access to Sunrise/);
  await waitForErasedCache();
  expect(await listStorageKeys('queue')).toHaveLength(1);
});

test('a session that expires offline erases the cache', async () => {
  const { nurse } = await createOccupiedWard();
  const { network, device, terminateApp, relaunchApp } = await openWardList(nurse);
  network.setAirplaneMode(true);
  terminateApp();

  const signedInAt = new Date(Date.now() - 15 * 3_600_000).toISOString();
  await writeSession(device.secureStore, {
    ...(await readSession(device.secureStore)),
    signedInAt,
  });
  await relaunchApp();

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  await waitForErasedCache();
});

test('a change to the staff role erases the stored charts', async () => {
  const { nurse, admin } = await createOccupiedWard();
  const { terminateApp, relaunchApp, listStoredResources } = await openWardList(nurse);
  terminateApp();

  await admin.api.patch(`/staff/${nurse.staffId}`, { role: 'staff' });
  await relaunchApp();

  await waitFor(async () => expect(await listStoredResources()).not.toContain('ward_charts'));
});
