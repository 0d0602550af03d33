import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { DraftStore } from '@/features/offline/services/DraftStore';

import { createChart } from '../../support/chart';
import { listStorageKeys } from '../../support/offlineStorage';
import { pressButton, pressControl, typeText } from '../support/actions';
import { launchApp } from '../support/app';
import {
  createOccupiedWard,
  openWardList,
  waitForDraftCount,
  waitForEmptyQueue,
} from '../support/offlineWard';
import { verifyMobile } from '../support/signIn';

export const RESTORED_NOTICE = /^Restored from/;

const findDraftSpy = jest.spyOn(DraftStore.prototype, 'findDraft');
const flushWritesSpy = jest.spyOn(DraftStore.prototype, 'flushWrites');

/** Opens a form with `openForm`, and waits until it has restored its draft or found none. */
export async function openAndWaitForLookup<Result>(openForm: () => Result | Promise<Result>) {
  findDraftSpy.mockClear();
  const result = await openForm();
  await waitFor(() => expect(findDraftSpy).toHaveBeenCalled());
  await act(() => findDraftSpy.mock.results[0].value);
  return result;
}

export async function readTypedAt() {
  const [key] = await listStorageKeys('draft');
  return (await AsyncStorage.getItem(key)).split('\n')[0];
}

/** Fills the form at `initialUrl`, kills the app, and starts it again on that form. */
export async function fillAndRestart(account, initialUrl: string, fillForm: () => Promise<void>) {
  const { device, terminateApp } = await launchApp({ account, initialUrl });
  await fillForm();
  await waitForDraftCount(1);
  terminateApp();
  await flushWritesSpy.mock.results.at(-1).value;
  return openAndWaitForLookup(() => launchApp({ device, initialUrl }));
}

export async function restorePulse() {
  const chart = await createChart();
  const formUrl = `${chart.chartPath}/add-vitals`;
  const app = await fillAndRestart(chart.nurse, formUrl, () => typeText('Pulse', '88'));
  return { ...chart, ...app, formUrl, typedAt: await readTypedAt() };
}

export async function restorePulseInRound() {
  const { nurse, ward } = await createOccupiedWard(2);
  await fillAndRestart(nurse, `/wards/${ward.id}/round`, () => typeText('Pulse', '88'));
}

export function openVitalsForm(patientName = 'Ramesh Kulkarni') {
  return openAndWaitForLookup(() => pressButton(`Add vitals for ${patientName}`));
}

/** Opens the ward list, and leaves a pulse unsaved in the open form of Ramesh Kulkarni. */
export async function typeUnsavedPulse(nurse) {
  const app = await openWardList(nurse);
  await openVitalsForm();
  await typeText('Pulse', '88');
  await waitForDraftCount(1);
  return app;
}

export async function signInAndOpenVitalsForm(member) {
  await verifyMobile(member.mobile);
  await pressButton(/^Sunrise Hospital/);
  await pressControl('tab', 'Patients');
  await openVitalsForm();
}

export async function saveRestoredVitals() {
  await pressButton('Save restored vitals');
  await screen.findByText('Vitals saved for Ramesh Kulkarni');
  await waitForEmptyQueue();
}
