import { screen, waitFor } from '@testing-library/react-native';

import { createChart, NORMAL_VITALS, recordVitals } from '../support/chart';
import { addMember } from '../support/hospital';
import { getDateFromToday, getPastTime } from '../support/time';
import {
  confirmDateTime,
  pickDateTime,
  pressButton,
  pressControl,
  setSwitch,
  typeText,
} from './support/actions';
import { launchApp } from './support/app';

function expectStoredRows(member, path, expectedRows) {
  return waitFor(async () =>
    expect((await member.api.get(path)).data.results).toMatchObject(expectedRows),
  );
}

describe('vitals form', () => {
  test('shows NEWS2 as soon as the set is complete', async () => {
    const { nurse, chartPath } = await createChart();
    await launchApp({ account: nurse, initialUrl: `${chartPath}/add-vitals` });

    await typeText('Pulse', '108');
    await typeText('SpO₂', '90');
    await typeText('BP systolic', '118');
    await typeText('BP diastolic', '76');
    await typeText('Temperature', '38,4');
    await typeText('Respiration', '23');
    await pressControl('radio', 'Room air');
    expect(await screen.findByText('No NEWS2 score. Missing: Consciousness.')).toBeOnTheScreen();
    await pressControl('radio', 'Alert');

    expect(await screen.findByText('NEWS2 high')).toBeOnTheScreen();
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('asks for the other half of a blood pressure', async () => {
    const { nurse, chartPath } = await createChart();
    await launchApp({ account: nurse, initialUrl: `${chartPath}/add-vitals` });

    await typeText('BP systolic', '118');
    await pressButton('Save vitals');

    expect(await screen.findByText('Enter both BP values.')).toBeOnTheScreen();
  });

  test('stores an earlier time of reading', async () => {
    const { nurse, chartPath } = await createChart({
      admission: { admitted_at: getPastTime(48 * 60) },
    });
    const yesterday = getDateFromToday(-1);
    await launchApp({ account: nurse, initialUrl: `${chartPath}/add-vitals` });

    await typeText('Pulse', '80');
    await pressButton('Now');
    await confirmDateTime(`${yesterday} 21:15`);
    await pressButton('Save vitals');

    await expectStoredRows(nurse, `${chartPath}/vitals`, [
      { taken_at: `${yesterday}T21:15:00+05:30` },
    ]);
  });

  test('saves a rejected reading as a note and the other values as vitals', async () => {
    const { nurse, chartPath } = await createChart();
    await launchApp({ account: nurse, initialUrl: `${chartPath}/add-vitals` });

    await typeText('Pulse', '118');
    await typeText('SpO₂', '45');
    await pressButton('Save vitals');
    await pressButton('Save reading as a note');
    await screen.findByText('Reading saved as a note for Ramesh Kulkarni');
    await pressButton('Save vitals');

    await expectStoredRows(nurse, `${chartPath}/notes`, [
      { text: expect.stringContaining('SpO₂ 45 %') },
    ]);
    await expectStoredRows(nurse, `${chartPath}/vitals`, [{ pulse: 118, spo2: null }]);
  });
});

describe('Vitals tab', () => {
  test('an entry marked as an error stops counting in NEWS2', async () => {
    const { doctor, nurse, visit, chartPath } = await createChart();
    await recordVitals(doctor, visit, { ...NORMAL_VITALS, taken_at: getPastTime(60) });
    await recordVitals(nurse, visit, { ...NORMAL_VITALS, spo2: 79 });
    await launchApp({ account: nurse, initialUrl: chartPath });
    await screen.findByText('NEWS2 low-medium · up from 0');

    await pressButton('Mark as entered in error');
    await typeText('Reason', 'Probe was loose');
    await pressButton('Strike out entry');

    expect(await screen.findByText('NEWS2 low')).toBeOnTheScreen();
    expect(await screen.findByText('Struck out by Sister Mary: Probe was loose')).toBeOnTheScreen();
  });

  test('a low score does not advise routine care beside a newer red value', async () => {
    const { nurse, visit, chartPath } = await createChart();
    await recordVitals(nurse, visit, { ...NORMAL_VITALS, taken_at: getPastTime(60) });
    await recordVitals(nurse, visit, { spo2: 85 });

    await launchApp({ account: nurse, initialUrl: chartPath });

    expect(await screen.findByText('A reading is red; tell a doctor')).toBeOnTheScreen();
    expect(screen.getByText(/^From the last full set, at /)).toBeOnTheScreen();
  });

  test('a tile opens its trend with the normal band in the unit of the facility', async () => {
    const { admin, nurse, visit, chartPath } = await createChart();
    await admin.api.patch(`/facilities/${visit.facility_id}`, {
      settings: { temperature_unit: 'fahrenheit' },
    });
    await recordVitals(nurse, visit, { temp_c: 37 });
    await launchApp({ account: nurse, initialUrl: chartPath });

    await pressButton('98.6');

    expect(await screen.findByText('Normal for NEWS2: 97 to 100.4')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  test('a new note appears under its kind', async () => {
    const { doctor, chartPath } = await createChart();
    await doctor.api.post(`${chartPath}/notes`, { kind: 'progress', text: 'Comfortable' });
    await launchApp({ account: doctor, initialUrl: `${chartPath}?tab=notes` });

    await pressButton('Add note');
    await typeText('Note', 'Pleural tap done');
    await pressControl('radio', 'Procedure');
    await pressButton('Save note');
    await screen.findByText('Comfortable');
    await pressControl('radio', 'Procedure');

    await waitFor(() => expect(screen.queryByText('Comfortable')).not.toBeOnTheScreen());
    expect(screen.getByText('Pleural tap done')).toBeOnTheScreen();
  });

  test('an edit within 30 minutes keeps the earlier text', async () => {
    const { doctor, chartPath } = await createChart();
    await doctor.api.post(`${chartPath}/notes`, { text: 'Left knee' });
    await launchApp({ account: doctor, initialUrl: `${chartPath}?tab=notes` });

    await pressButton('Edit');
    await typeText('Note', 'Right knee');
    await pressButton('Save note');
    await screen.findByText('Right knee');
    await pressButton('Earlier text');

    expect(await screen.findByText('Left knee')).toBeOnTheScreen();
  });

  test('after 30 minutes a correction is added beside the original', async () => {
    const { doctor, chartPath } = await createChart();
    await doctor.api.post(`${chartPath}/notes`, { text: 'Left knee', written_at: getPastTime(31) });
    await launchApp({ account: doctor, initialUrl: `${chartPath}?tab=notes` });

    await pressButton('Add correction');
    await typeText('Note', 'It is the right knee');
    await pressButton('Save correction');

    expect(await screen.findByText('Corrected by a later note')).toBeOnTheScreen();
    await expectStoredRows(doctor, `${chartPath}/notes`, [
      { text: 'It is the right knee' },
      { text: 'Left knee' },
    ]);
  });
});

test('a complaint is listed with its onset', async () => {
  const { nurse, chartPath } = await createChart();
  await launchApp({ account: nurse, initialUrl: `${chartPath}?tab=complaints` });

  await pressButton('Add complaint');
  await typeText('Complaint', 'Back pain');
  await pickDateTime('Onset', '2025-06-15');
  await pressButton('Save complaint');

  expect(await screen.findByText('Since 15 Jun 2025')).toBeOnTheScreen();
});

test('a doctor sets the diagnosis and excludes the visit from NEWS2', async () => {
  const { doctor, visit, chartPath } = await createChart();
  await recordVitals(doctor, visit, NORMAL_VITALS);
  await launchApp({ account: doctor, initialUrl: chartPath });

  await pressButton('Actions');
  await pressButton('Diagnosis, MLC and NEWS2');
  await typeText('Diagnosis', 'Spinal cord injury');
  await setSwitch('Do not score this visit', true);
  await pressButton('Save details');

  expect(await screen.findByText('Spinal cord injury')).toBeOnTheScreen();
  expect(screen.getByText('A doctor has turned NEWS2 off for this visit.')).toBeOnTheScreen();
});

test('Actions leads to an open OT case', async () => {
  const { doctor, nurse, visit, chartPath } = await createChart();
  const { data: otCase } = await doctor.api.post('/ot-cases', {
    visit_id: visit.id,
    procedure: 'Chest drain',
    surgeon_id: doctor.staffId,
  });
  await launchApp({ account: nurse, initialUrl: chartPath });

  await pressButton('Actions');
  await pressButton('OT case: Chest drain');

  await waitFor(() => expect(screen).toHavePathname(`/ot-cases/${otCase.id}`));
});

test('the staff role has no clinical tab or button', async () => {
  const { admin, chartPath } = await createChart();
  await launchApp({
    account: await addMember(admin, 'staff', 'Ravi'),
    initialUrl: `${chartPath}?tab=vitals`,
  });

  expect(await screen.findByRole('tab', { name: 'Charges', selected: true })).toBeOnTheScreen();
  expect(
    screen.queryByText(/^(Vitals|Complaints|Notes|Add vitals|Add note)$/),
  ).not.toBeOnTheScreen();
});
