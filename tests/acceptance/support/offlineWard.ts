import { screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  admitPatient,
  createHospital,
  createWard,
  type Member,
} from '../../support/hospital';
import { listStorageKeys, openPersistedCache } from '../../support/offlineStorage';
import { pressButton, typeText } from './actions';
import { launchApp } from './app';
import { startFakeNetwork } from './FakeNetwork';

const PATIENT_NAMES = ['Ramesh Kulkarni', 'Farida Shaikh', 'Joseph Mathew'];

/** "Ward A" with the first `patientCount` of PATIENT_NAMES in bed order, and its nurse. */
export async function createOccupiedWard(patientCount = 1) {
  const hospital = await createHospital();
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');
  const ward = await createWard(hospital);
  const visits = [];
  for (const [index, name] of PATIENT_NAMES.slice(0, patientCount).entries()) {
    visits.push(await admitPatient(hospital, ward.beds[index], { patient: { name } }));
  }
  return { ...hospital, nurse, ward, visits, visit: visits[0] };
}

/** Opens the Patients tab through a FakeNetwork, and waits until `expectedResources` are stored. */
export async function openWardList(account: Member, expectedResources = ['visits', 'ward_charts']) {
  const network = await startFakeNetwork();
  const launchOptions = { apiUrl: network.url, initialUrl: '/patients' };
  let app = await launchApp({ account, ...launchOptions });
  const { device } = app;

  const cache = openPersistedCache(
    device,
    `${account.session.userId}.${account.session.facilityId}`,
  );
  const listStoredResources = async () =>
    (await cache.readQueryKeys())?.map(([resource]) => resource);
  await waitFor(async () => {
    expect(await listStoredResources()).toEqual(expect.arrayContaining(expectedResources));
  });

  return {
    device,
    network,
    listStoredResources,
    readStoredJson: cache.readJson,
    terminateApp: () => app.terminateApp(),
    relaunchApp: async (initialUrl = launchOptions.initialUrl) => {
      app = await launchApp({ device, ...launchOptions, initialUrl });
    },
  };
}

/** Saves a pulse from the ward list and returns to it. */
export async function addPulse(pulse: string, patientName = PATIENT_NAMES[0]) {
  await pressButton(`Add vitals for ${patientName}`);
  await typeText('Pulse', pulse);
  await pressButton('Save vitals');
  await screen.findByText(`Vitals saved for ${patientName}`);
}

export function waitForEmptyQueue() {
  return waitFor(async () => expect((await listStorageKeys('queue')).length).toBe(0));
}

export async function fetchVitals(member: Member, visit: { id: string }) {
  const { data } = await member.api.get(`/visits/${visit.id}/vitals`, { params: { limit: 500 } });
  return data.results;
}

export function waitForDraftCount(expectedCount: number) {
  return waitFor(async () => expect(await listStorageKeys('draft')).toHaveLength(expectedCount));
}
