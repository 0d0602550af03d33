import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as formLayout from '@/components/form/FormLayout';
import * as screenBody from '@/components/ui/ScreenBody';
import { DraftStore } from '@/features/offline/services/DraftStore';
import { formatDateTime, formatTime } from '@/shared/formatting/time';

import { createChart } from '../support/chart';
import { dumpStorage, listStorageKeys } from '../support/offlineStorage';
import { createSurgicalHospital, startOtCase } from '../support/ot';
import { getDateFromToday, getPastTime } from '../support/time';
import { dropNextResponse, launchBehindProxy } from './lostResponses/steps';
import {
  confirmDateTime,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from './support/actions';
import { launchApp } from './support/app';
import {
  addPulse,
  createOccupiedWard,
  fetchVitals,
  openWardList,
  waitForDraftCount,
  waitForEmptyQueue,
} from './support/offlineWard';
import { advanceClock, setAppState } from './support/phone';
import { verifyMobile } from './support/signIn';

const RESTORED_NOTICE = /^Restored from/;

const findDraftSpy = jest.spyOn(DraftStore.prototype, 'findDraft');
const flushWritesSpy = jest.spyOn(DraftStore.prototype, 'flushWrites');

/** Opens a form with `openForm`, and waits until it has restored its draft or found none. */
async function openAndWaitForLookup<Result>(openForm: () => Result | Promise<Result>) {
  findDraftSpy.mockClear();
  const result = await openForm();
  await waitFor(() => expect(findDraftSpy).toHaveBeenCalled());
  await act(() => findDraftSpy.mock.results[0].value);
  return result;
}

async function readTypedAt() {
  const [key] = await listStorageKeys('draft');
  return (await AsyncStorage.getItem(key)).split('\n')[0];
}

/** Fills the form at `initialUrl`, kills the app, and starts it again on that form. */
async function fillAndRestart(account, initialUrl: string, fillForm: () => Promise<void>) {
  const { device, terminateApp } = await launchApp({ account, initialUrl });
  await fillForm();
  await waitForDraftCount(1);
  terminateApp();
  await flushWritesSpy.mock.results.at(-1).value;
  return openAndWaitForLookup(() => launchApp({ device, initialUrl }));
}

async function restorePulse() {
  const chart = await createChart();
  const formUrl = `${chart.chartPath}/add-vitals`;
  const app = await fillAndRestart(chart.nurse, formUrl, () => typeText('Pulse', '88'));
  return { ...chart, ...app, formUrl, typedAt: await readTypedAt() };
}

async function restorePulseInRound() {
  const { nurse, ward } = await createOccupiedWard(2);
  await fillAndRestart(nurse, `/wards/${ward.id}/round`, () => typeText('Pulse', '88'));
}

function openVitalsForm(patientName = 'Ramesh Kulkarni') {
  return openAndWaitForLookup(() => pressButton(`Add vitals for ${patientName}`));
}

/** Opens the ward list, and leaves a pulse unsaved in the open form of Ramesh Kulkarni. */
async function typeUnsavedPulse(nurse) {
  const app = await openWardList(nurse);
  await openVitalsForm();
  await typeText('Pulse', '88');
  await waitForDraftCount(1);
  return app;
}

async function signInAndOpenVitalsForm(member) {
  await verifyMobile(member.mobile);
  await pressButton(/^Sunrise Hospital/);
  await pressControl('tab', 'Patients');
  await openVitalsForm();
}

async function saveRestoredVitals() {
  await pressButton('Save restored vitals');
  await screen.findByText('Vitals saved for Ramesh Kulkarni');
  await waitForEmptyQueue();
}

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

describe('restored vitals', () => {
  test('are marked with the time at which they were typed', async () => {
    const { typedAt } = await restorePulse();

    expect(screen.getByText(RESTORED_NOTICE)).toHaveTextContent(formatTime(typedAt), {
      exact: false,
    });
  });

  test('are saved with that time', async () => {
    const { nurse, visit, typedAt } = await restorePulse();

    await saveRestoredVitals();

    const [entry] = await fetchVitals(nurse, visit);
    expect(new Date(entry.taken_at)).toEqual(new Date(typedAt));
  });

  test('keep that time through a change and a second kill', async () => {
    const { nurse, visit, typedAt, device, formUrl, terminateApp } = await restorePulse();
    await typeText('Pulse', '89');
    await waitFor(async () => expect(await readTypedAt()).not.toBe(typedAt));
    terminateApp();
    await launchApp({ device, initialUrl: formUrl });

    await saveRestoredVitals();

    const [entry] = await fetchVitals(nurse, visit);
    expect([entry.pulse, new Date(entry.taken_at)]).toEqual([89, new Date(typedAt)]);
  });

  test('ask for confirmation of that time', async () => {
    const { device, typedAt } = await restorePulse();

    await saveRestoredVitals();

    expect(device.dialogs.shownConfirmations).toMatchObject([
      { title: `Taken ${formatDateTime(typedAt)}?` },
    ]);
  });

  test('do not offer the current time', async () => {
    await restorePulse();

    expect(screen.queryByRole('button', { name: 'Use now' })).not.toBeOnTheScreen();
  });

  test('cannot be moved to a later time', async () => {
    const { typedAt } = await restorePulse();

    await pressButton(formatTime(typedAt));
    await confirmDateTime(`${getDateFromToday(1)} 12:00`);

    expect(screen.getByText(`Taken ${formatDateTime(typedAt)}`)).toBeOnTheScreen();
  });

  test("do not count as the round's reading", async () => {
    await restorePulseInRound();

    await saveRestoredVitals();

    expect(await screen.findByText('Save and next: A-02')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
  });

  test('give way to an empty form for a new reading on Clear', async () => {
    await restorePulse();

    await pressButton('Clear');

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen();
    expect(screen.queryByText(RESTORED_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('a restored OT completion', () => {
  async function restoreCompletion() {
    const hospital = await createSurgicalHospital();
    const casePath = `/ot-cases/${(await startOtCase(hospital)).id}`;
    await fillAndRestart(hospital.doctor, `${casePath}/complete`, async () => {
      await screen.findByText('OT total');
      await typeText('OT notes', 'Uneventful');
    });
    return { ...hospital, casePath, typedAt: await readTypedAt() };
  }

  test('ends the case before the notes were typed', async () => {
    const { doctor, casePath, typedAt } = await restoreCompletion();

    await pressButton('Complete and add charges');

    await waitForDraftCount(0);
    const { data: otCase } = await doctor.api.get(casePath);
    expect(Date.parse(otCase.ended_at)).toBeLessThan(Date.parse(typedAt));
  });

  test('shows its end time as a value that can be cleared', async () => {
    await restoreCompletion();

    expect(screen.getByRole('button', { name: 'Clear Ended' })).toBeOnTheScreen();
  });

  test('still warns of a case that was left open', async () => {
    const hospital = await createSurgicalHospital();
    const otCase = await startOtCase(hospital);

    await fillAndRestart(hospital.doctor, `/ot-cases/${otCase.id}/complete`, () =>
      pickDateTime('Started', `${getDateFromToday(-1)} 12:00`),
    );

    expect(
      await screen.findByText(/set the actual end time so that the room charge is right/),
    ).toBeOnTheScreen();
  });
});

describe('a restored discharge without a chosen time', () => {
  async function restoreDischarge(typeLabel: string) {
    const chart = await createChart();
    await fillAndRestart(chart.doctor, `${chart.chartPath}/discharge`, () =>
      pressControl('radio', typeLabel),
    );
    return { ...chart, typedAt: await readTypedAt() };
  }

  test('shows the time of typing as the time of death', async () => {
    const { typedAt } = await restoreDischarge('Death');

    expect(screen.getByLabelText(`Time of death, ${formatDateTime(typedAt)}`)).toBeOnTheScreen();
  });

  test('records a death at the time of typing', async () => {
    const { doctor, chartPath, typedAt } = await restoreDischarge('Death');

    await pressButton('Record death');

    await screen.findByText('The death of Ramesh Kulkarni is recorded');
    const { data: visit } = await doctor.api.get(chartPath);
    expect(new Date(visit.discharged_at)).toEqual(new Date(typedAt));
  });

  test("records a death that the phone's slow clock put before the admission", async () => {
    const { doctor, chartPath, visit } = await createChart();
    await fillAndRestart(doctor, `${chartPath}/discharge`, async () => {
      const deathOption = await screen.findByRole('radio', { name: 'Death' });
      const clockSpy = jest
        .spyOn(Date, 'now')
        .mockReturnValue(Date.parse(visit.admitted_at) - 1000);
      fireEvent.press(deathOption);
      clockSpy.mockRestore();
    });

    await pressButton('Record death');

    expect(await screen.findByText('The death of Ramesh Kulkarni is recorded')).toBeOnTheScreen();
  });

  test('keeps "Now" for a patient who may still be in the bed', async () => {
    await restoreDischarge('Referred');

    expect(screen.getByLabelText('Time of discharge, Now')).toBeOnTheScreen();
  });
});

describe('the draft of a note edit that the server stored', () => {
  beforeEach(async () => {
    const { nurse, chartPath } = await createChart();
    const { data: note } = await nurse.api.post(`${chartPath}/notes`, { text: 'Left arm' });
    await fillAndRestart(nurse, `${chartPath}/amend-note?noteId=${note.id}`, async () => {
      await typeText('Note', 'Right arm');
      await nurse.api.patch(`${chartPath}/notes/${note.id}`, { text: 'Right arm' });
    });
  });

  test('is not shown as unsaved', () => {
    expect(screen.queryByText(RESTORED_NOTICE)).not.toBeOnTheScreen();
  });

  test('is removed', async () => {
    await waitForDraftCount(0);
  });
});

describe('the draft is removed', () => {
  test.each([
    ['on save', 'Save restored vitals'],
    ['on Clear', 'Clear'],
    ['on a confirmed discard', 'Back'],
  ])('%s', async (_description, buttonName) => {
    await restorePulse();

    await pressButton(buttonName);

    await waitForDraftCount(0);
  });

  test('on a confirmed Skip in the round', async () => {
    await restorePulseInRound();

    await pressButton('Skip');

    await waitForDraftCount(0);
  });

  test('when a refetch confirms a discharge whose response was lost', async () => {
    const { doctor, chartPath } = await createChart();
    await launchBehindProxy(doctor, `${chartPath}/discharge`);
    await typeText('Notes (optional)', 'Afebrile for two days');
    await waitForDraftCount(1);
    dropNextResponse();

    await pressButton('Discharge from A-01');

    await screen.findByText('Ramesh Kulkarni is discharged');
    await waitForDraftCount(0);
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

test('going to the background stores the draft although no timer runs', async () => {
  const { nurse, chartPath } = await createChart();
  await openAndWaitForLookup(() =>
    launchApp({ account: nurse, initialUrl: `${chartPath}/add-note` }),
  );
  jest.useFakeTimers();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Slept well');

  setAppState('background');
  jest.useRealTimers();

  await waitForDraftCount(1);
});

test('storage shows neither the text of a draft nor its visit', async () => {
  const { nurse, chartPath, visit } = await createChart();
  await launchApp({ account: nurse, initialUrl: `${chartPath}/add-note` });

  await typeText('Note', 'Slept well');

  await waitForDraftCount(1);
  expect(await dumpStorage()).not.toMatch(new RegExp(`Slept well|${visit.id}`));
});

test('storing a keystroke re-renders neither the form nor the list under it', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const renderSpies = [jest.spyOn(screenBody, 'ScreenList'), jest.spyOn(formLayout, 'FormLayout')];
  await openWardList(nurse);
  await openAndWaitForLookup(() => act(() => router.push(`/visits/${visit.id}/add-note`)));
  await typeText('Note', 'Slept');
  const countRenders = () => renderSpies.map((spy) => spy.mock.calls.length);
  const renderCounts = countRenders();

  fireEvent.changeText(screen.getByLabelText('Note'), 'Slept well');

  expect(renderCounts).not.toContain(0);
  expect(countRenders()).toEqual(renderCounts);
});
