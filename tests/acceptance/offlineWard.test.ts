import { randomInt, randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { NORMAL_VITALS } from '../support/chart';
import { createWard } from '../support/hospital';
import {
  buildQueuedEntry,
  dumpStorage,
  openPersistedCache,
  openSyncQueue,
} from '../support/offlineStorage';
import { pressButton, pressControl, typeText } from './support/actions';
import { respondWithHtml } from './support/FakeNetwork';
import {
  addPulse,
  createOccupiedWard,
  fetchVitals,
  openWardList,
  waitForEmptyQueue,
} from './support/offlineWard';

describe('the cache', () => {
  test('shows the chart of a patient who was never opened after a cold start offline', async () => {
    const { nurse, doctor, visit } = await createOccupiedWard();
    await doctor.api.post(`/visits/${visit.id}/vitals`, { pulse: 77 });
    await doctor.api.post(`/visits/${visit.id}/notes`, { text: 'Chest is clearer' });
    const { network, terminateApp, relaunchApp } = await openWardList(nurse);
    network.setAirplaneMode(true);
    terminateApp();

    await relaunchApp();
    await screen.findByText(/^Offline · updated /);
    await pressButton(/^A-01/);

    expect(await screen.findByText('Pulse 77')).toBeOnTheScreen();
    await pressControl('tab', 'Complaints');
    expect(await screen.findByText('Fever for three days')).toBeOnTheScreen();
    await pressControl('tab', 'Notes');
    expect(await screen.findByText('Chest is clearer')).toBeOnTheScreen();
  });

  test('allows vitals from the list of all wards, without any ward having been opened', async () => {
    const { nurse, admin, doctor, visit } = await createOccupiedWard();
    await createWard({ admin, doctor }, { name: 'Ward B', bedLabels: [] });
    const { network } = await openWardList(nurse, ['visits']);
    network.setAirplaneMode(true);

    await addPulse('88');
    network.setAirplaneMode(false);

    await waitForEmptyQueue();
    expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
  });

  test("holds no readable patient's name, and neither does the queue", async () => {
    const { nurse } = await createOccupiedWard();
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await addPulse('88');

    const storedText = await dumpStorage();

    const decodedLines = storedText.split('\n').map((line) => Buffer.from(line, 'base64'));
    expect(storedText).toMatch(/wardbook\.cache\.[^]*wardbook\.queue\./);
    expect(storedText + decodedLines.join()).not.toMatch(/Ramesh|Kulkarni/);
  });

  test.each([200, 401])('survives a Wi-Fi login page that answers with %s', async (status) => {
    const { nurse } = await createOccupiedWard();
    const { network, terminateApp, relaunchApp } = await openWardList(nurse);
    terminateApp();

    network.fault = respondWithHtml(status);
    await relaunchApp();

    await screen.findByText(/^Offline · updated /);
    expect(await screen.findByText('Ramesh Kulkarni')).toBeOnTheScreen();
  });

  test("of 500 beds and 1,000 queued entries fit Android's 6 MB", async () => {
    const { nurse, ward, visit } = await createOccupiedWard();
    await nurse.api.post(`/visits/${visit.id}/vitals`, NORMAL_VITALS);
    await nurse.api.post(`/visits/${visit.id}/notes`, { text: '0'.repeat(500) });
    const fetchFirstRow = async (url) => (await nurse.api.get(url)).data.results[0];
    const chart = await fetchFirstRow(`/wards/${ward.id}/charts`);
    const fullChart = {
      ...chart,
      vitals: cloneRow(chart.vitals[0], 12),
      notes: cloneRow(chart.notes[0], 3),
    };
    const queryClient = new QueryClient();
    queryClient.setQueryData(['beds'], cloneRow(await fetchFirstRow('/beds'), 500));
    queryClient.setQueryData(['visits'], cloneRow(await fetchFirstRow('/visits'), 500));
    queryClient.setQueryData(['staff'], cloneRow(await fetchFirstRow('/staff'), 500));
    for (const wardId of ['A', 'B', 'C']) {
      queryClient.setQueryData(['ward_charts', { ward_id: wardId }], cloneRow(fullChart, 60));
    }
    const device = createFakeAdapters();
    const cache = openPersistedCache(device);
    const syncQueue = await openSyncQueue(device);

    await cache.writeQueries(queryClient);
    const cacheByteCount = (await dumpStorage()).length;
    const { userId, facilityId } = nurse.session;
    await syncQueue.saveEntry(buildQueuedEntry({ userId, facilityId, visit, body: NORMAL_VITALS }));
    const entryByteCount = (await dumpStorage()).length - cacheByteCount;

    expect(await cache.readQueryKeys()).toHaveLength(6);
    expect(cacheByteCount).toBeLessThan(1_500_000);
    expect(cacheByteCount + 1000 * entryByteCount).toBeLessThan(6_000_000);
  });

  /** Each copy has random ids and digits, so that the copies compress no better than real rows. */
  function cloneRow(row: object, count: number): object[] {
    return Array.from({ length: count }, () =>
      JSON.parse(
        JSON.stringify(row)
          .replace(/\d/g, () => String(randomInt(1, 10)))
          .replace(/[\da-f-]{36}/g, () => randomUUID()),
      ),
    );
  }
});

describe('the connection', () => {
  test('is needed for any other write, which fails at once and is never replayed', async () => {
    const { nurse, visit } = await createOccupiedWard();
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await pressButton(/^A-01/);
    await pressButton('Actions');
    await pressButton('Add complaint');
    await typeText('Complaint', 'Cough');

    await pressButton('Save complaint');
    await screen.findByText(/^This needs a connection/);
    network.setAirplaneMode(false);

    await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
    const { data: complaints } = await nurse.api.get(`/visits/${visit.id}/complaints`);
    expect(complaints.results).toMatchObject([{ text: 'Fever for three days' }]);
  });

  test('recovers without a network event when the server is reachable again', async () => {
    const { nurse, visit } = await createOccupiedWard();
    const { network } = await openWardList(nurse);
    network.fault = respondWithHtml(502);
    await addPulse('88');
    await screen.findByText(/^Offline/);

    network.fault = undefined;

    await waitForEmptyQueue();
    expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
  });
});

describe('a vitals round', () => {
  test('goes through the beds in order offline and ends with a summary', async () => {
    const { nurse, visits } = await createOccupiedWard(3);
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);

    await pressButton('Start vitals round');
    await typeText('Pulse', '81');
    await pressButton('Save and next: A-02');
    await screen.findByText('Vitals round · Ward A · 2 of 3');
    await pressButton('Skip');
    await screen.findByText('Vitals round · Ward A · 3 of 3');
    await typeText('SpO₂', '89');
    await pressButton('Save and finish');
    await screen.findByText('Vitals saved for 2 of 3 patients');
    network.setAirplaneMode(false);

    await waitForEmptyQueue();
    expect(screen.getByText('SpO₂ 89%')).toBeOnTheScreen();
    expect(await Promise.all(visits.map((visit) => fetchVitals(nurse, visit)))).toMatchObject([
      [{ pulse: 81, spo2: null }],
      [],
      [{ pulse: null, spo2: 89 }],
    ]);
  });

  test('keeps typed values when the nurse declines to skip them', async () => {
    const { nurse } = await createOccupiedWard(2);
    const { device } = await openWardList(nurse);
    device.dialogs.shouldConfirm = false;
    await pressButton('Start vitals round');
    await typeText('Pulse', '81');

    await pressButton('Skip');

    await waitFor(() => expect(device.dialogs.shownConfirmations).toHaveLength(1));
    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('81');
  });

  test('continues at a chosen bed', async () => {
    const { nurse } = await createOccupiedWard(3);
    await openWardList(nurse);
    await pressButton('Start vitals round');

    await pressButton('Go to a bed');
    await pressButton(/^A-03/);

    expect(await screen.findByText('Vitals round · Ward A · 3 of 3')).toBeOnTheScreen();
  });

  test('keeps typed values with their patient when that patient leaves the ward', async () => {
    const { nurse, doctor, visits } = await createOccupiedWard(3);
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await pressButton('Start vitals round');
    await typeText('Pulse', '81');
    await pressButton('Save and next: A-02');
    await screen.findByText('Vitals round · Ward A · 2 of 3');
    await typeText('Pulse', '82');

    await doctor.api.post(`/visits/${visits[1].id}/discharge`, { discharge_type: 'routine' });
    network.setAirplaneMode(false);

    await screen.findByText('This patient has just left the ward.');
    expect(screen.getByText('Farida Shaikh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('82');
    expect(screen.getByText('Save and next: A-03')).toBeOnTheScreen();
  });
});

describe('the handover', () => {
  test('shows the diagnosis, allergies, latest vitals and latest note offline', async () => {
    const { nurse, doctor, visit } = await createOccupiedWard();
    await doctor.api.patch(`/visits/${visit.id}`, { diagnosis: 'Pneumonia' });
    await doctor.api.patch(`/patients/${visit.patient_id}`, { allergies: 'penicillin' });
    await doctor.api.post(`/visits/${visit.id}/vitals`, { pulse: 77 });
    await doctor.api.post(`/visits/${visit.id}/notes`, { text: 'Started antibiotics' });
    await doctor.api.post(`/visits/${visit.id}/notes`, { text: 'Chest is clearer' });
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);

    await pressButton('Handover');

    expect(await screen.findByText('Pneumonia')).toBeOnTheScreen();
    expect(screen.getByText('Allergy: penicillin')).toBeOnTheScreen();
    expect(screen.getByText('Pulse 77')).toBeOnTheScreen();
    expect(screen.getByText('Chest is clearer')).toBeOnTheScreen();
    expect(screen.queryByText('Started antibiotics')).not.toBeOnTheScreen();
  });

  test('puts the sickest first and counts queued vitals', async () => {
    const { nurse, visits } = await createOccupiedWard(3);
    await nurse.api.post(`/visits/${visits[1].id}/vitals`, { ...NORMAL_VITALS, pulse: 100 });
    const { network } = await openWardList(nurse);
    network.setAirplaneMode(true);
    await addPulse('135', 'Joseph Mathew');

    await pressButton('Handover');

    await screen.findByText('Sickest first');
    const bedLabels = screen.getAllByText(/^A-0\d$/).map((tag) => tag.props.children);
    expect(bedLabels).toEqual(['A-03', 'A-02', 'A-01']);
  });
});
