import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createChart } from '../../support/chart';
import { listStorageKeys } from '../../support/offlineStorage';
import { createSurgicalHospital, startOtCase } from '../../support/ot';
import { getPastTime } from '../../support/time';
import { pressButton, typeText } from '../support/actions';
import { launchApp } from '../support/app';
import {
  addPulse,
  createOccupiedWard,
  openWardList,
  waitForDraftCount,
  waitForEmptyQueue,
} from '../support/offlineWard';
import { advanceClock } from '../support/phone';
import {
  fillAndRestart,
  openAndWaitForLookup,
  openVitalsForm,
  restorePulseInRound,
  signInAndOpenVitalsForm,
  typeUnsavedPulse,
} from './steps';

describe('after the session times out in a form', () => {
  async function timeOutWithUnsavedPulse() {
    const ward = await createOccupiedWard();
    const { network } = await typeUnsavedPulse(ward.nurse);
    // A response would correct the advanced clock.
    network.setAirplaneMode(true);
    advanceClock(14 * 60);
    await screen.findByLabelText('Mobile number');
    advanceClock(-14 * 60);
    network.fault = undefined;
    return ward;
  }

  test('the same nurse gets the vitals back', async () => {
    const { nurse } = await timeOutWithUnsavedPulse();

    await signInAndOpenVitalsForm(nurse);

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('88');
  });

  test('another user gets an empty form', async () => {
    const { doctor } = await timeOutWithUnsavedPulse();

    await signInAndOpenVitalsForm(doctor);

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
  });
});

test('vitals come back after a 401', async () => {
  const { nurse } = await createOccupiedWard(2);
  const { network } = await openWardList(nurse);
  network.setAirplaneMode(true);
  await addPulse('70', 'Farida Shaikh');
  await openVitalsForm();
  await typeText('Pulse', '88');
  await nurse.api.post('/auth/logout');
  network.setAirplaneMode(false);

  await signInAndOpenVitalsForm(nurse);

  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('88');
});

describe('after the app is killed in a form', () => {
  test('the round restores the vitals', async () => {
    await restorePulseInRound();

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('88');
  });

  test('a restored note can be saved', async () => {
    const { nurse, chartPath } = await createChart();
    await fillAndRestart(nurse, `${chartPath}/add-note`, () => typeText('Note', 'Slept well'));

    await pressButton('Save note');

    await screen.findByText('Note saved for Ramesh Kulkarni');
    await waitForEmptyQueue();
    const { data: notes } = await nurse.api.get(`${chartPath}/notes`);
    expect(notes.results).toMatchObject([{ text: 'Slept well' }]);
  });

  test('a correction is restored', async () => {
    const { nurse, chartPath } = await createChart();
    const body = { text: 'Left arm', written_at: getPastTime(45) };
    const { data: note } = await nurse.api.post(`${chartPath}/notes`, body);

    await fillAndRestart(nurse, `${chartPath}/amend-note?noteId=${note.id}`, () =>
      typeText('Note', 'Right arm'),
    );

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Right arm');
  });

  test('discharge notes are restored', async () => {
    const { doctor, chartPath } = await createChart();

    await fillAndRestart(doctor, `${chartPath}/discharge`, () =>
      typeText('Notes (optional)', 'Afebrile for two days'),
    );

    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Afebrile for two days');
  });

  test('OT notes are restored', async () => {
    const hospital = await createSurgicalHospital();
    const otCase = await startOtCase(hospital);

    await fillAndRestart(hospital.doctor, `/ot-cases/${otCase.id}/complete`, () =>
      typeText('OT notes', 'Uneventful'),
    );

    expect(screen.getByLabelText('OT notes')).toHaveDisplayValue('Uneventful');
  });

  test('a typed OT charge is restored', async () => {
    const hospital = await createSurgicalHospital();
    const otCase = await startOtCase(hospital);

    await fillAndRestart(hospital.doctor, `/ot-cases/${otCase.id}/complete`, async () => {
      await pressButton('Other charge');
      await typeText('Charge for', 'Mesh');
    });

    expect(screen.getByLabelText('Charge for')).toHaveDisplayValue('Mesh');
  });

  test("another patient's form is empty", async () => {
    const { nurse } = await createOccupiedWard(2);
    const { terminateApp, relaunchApp } = await typeUnsavedPulse(nurse);
    terminateApp();
    await relaunchApp();

    await openVitalsForm('Farida Shaikh');

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
  });

  test('vitals that were queued just before are not restored', async () => {
    const { nurse } = await createOccupiedWard();
    const { network, terminateApp, relaunchApp } = await typeUnsavedPulse(nurse);
    const storedDrafts = await AsyncStorage.multiGet(await listStorageKeys('draft'));
    network.setAirplaneMode(true);
    await pressButton('Save vitals');
    await waitForDraftCount(0);
    terminateApp();
    // This is the storage between the write of the entry and the removal of its draft.
    await AsyncStorage.multiSet(storedDrafts);
    network.fault = undefined;
    await relaunchApp();
    await waitForEmptyQueue();

    await openVitalsForm();

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
  });
});

test('a second form for the patient does not copy the values of the open one', async () => {
  const { nurse, ward, visit } = await createOccupiedWard();
  await launchApp({ account: nurse, initialUrl: `/wards/${ward.id}/round` });
  await typeText('Pulse', '88');
  await waitForDraftCount(1);

  await openAndWaitForLookup(() => act(() => router.push(`/visits/${visit.id}/add-vitals`)));

  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
});
