import { screen } from '@testing-library/react-native';

import { createChart, recordVitals } from '../../support/chart';
import { pressButton, pressControl, setSwitch, typeText } from '../support/actions';
import {
  CONFLICT_MESSAGE,
  dropNextResponse,
  launchBehindProxy,
  pressAndLoseResponse,
} from './steps';

const X_RAY = { code: 'XR', name: 'Chest X-ray', amount: '400', category: 'procedure' };
const ECG = { code: 'ECG', name: 'ECG', amount: '250', category: 'procedure' };

let chart: Awaited<ReturnType<typeof createChart>>;

beforeEach(async () => {
  chart = await createChart();
});

function dischargePatient() {
  return chart.doctor.api.post(`${chart.chartPath}/discharge`, { discharge_type: 'routine' });
}

async function fetchCharges() {
  return (await chart.admin.api.get(`${chart.chartPath}/charges`)).data;
}

describe('Discharge', () => {
  test('shows its result as soon as the visit is refreshed', async () => {
    await launchBehindProxy(chart.doctor, `${chart.chartPath}/discharge`);
    await typeText('Notes (optional)', 'Afebrile for two days');
    dropNextResponse();

    await pressButton('Discharge from A-01');

    expect(await screen.findByText('Ramesh Kulkarni is discharged')).toBeOnTheScreen();
  });

  test('succeeds on a retry when the form stayed open for advice that a death omits', async () => {
    await launchBehindProxy(chart.doctor, `${chart.chartPath}/discharge`);
    await typeText(/^Advice/, 'Rest for a week');
    await pressControl('radio', 'Death');
    await typeText('Notes (optional)', 'Cardiac arrest ');
    await pressAndLoseResponse('Record death');

    await pressButton('Retry');

    expect(await screen.findByText('The death of Ramesh Kulkarni is recorded')).toBeOnTheScreen();
  });
});

test('a second tap does not withdraw discharge advice', async () => {
  await launchBehindProxy(chart.doctor, `${chart.chartPath}/actions`);
  await screen.findByText('Advise discharge');
  // The new name marks the moment at which the sheet has the refreshed visit.
  await chart.admin.api.patch(`/patients/${chart.visit.patient_id}`, { name: 'Ramesh Joshi' });
  await pressAndLoseResponse(/Advise discharge/);
  await screen.findByText('Ramesh Joshi');

  await pressButton(/Advise discharge|Withdraw discharge advice/);

  expect(await screen.findByText('Discharge advised for Ramesh Joshi')).toBeOnTheScreen();
});

test('a retried cancellation of an admission succeeds', async () => {
  await launchBehindProxy(chart.admin, `${chart.chartPath}/cancel-admission`);
  await typeText('Reason', 'Wrong patient');
  await pressAndLoseResponse('Cancel admission');

  await pressButton('Retry');

  expect(await screen.findByText('Admission of Ramesh Kulkarni cancelled')).toBeOnTheScreen();
});

test('a retried reopening succeeds', async () => {
  await dischargePatient();
  await launchBehindProxy(chart.admin, `${chart.chartPath}/reopen`);
  await typeText('Reason', 'Wrong patient');
  await pressAndLoseResponse('Reopen discharge');

  await pressButton('Retry');

  expect(await screen.findByText('Ramesh Kulkarni is back in A-01')).toBeOnTheScreen();
});

test('a retried reopening fails after the admission was cancelled', async () => {
  await dischargePatient();
  await launchBehindProxy(chart.admin, `${chart.chartPath}/reopen`);
  await typeText('Reason', 'Wrong patient');
  await pressAndLoseResponse('Reopen discharge');
  await chart.admin.api.post(`${chart.chartPath}/cancel`, { reason: 'Never admitted' });

  await pressButton('Retry');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

test('a retried correction of the discharge type succeeds', async () => {
  await dischargePatient();
  await launchBehindProxy(chart.admin, `${chart.chartPath}/discharge-type`);
  await pressControl('radio', /Referred/);
  await typeText('Reason', 'Sent to the district hospital');
  await pressAndLoseResponse('Save discharge type');

  await pressButton('Retry');

  expect(await screen.findByText('Discharge type of Ramesh Kulkarni corrected')).toBeOnTheScreen();
});

test('a retried striking out of vitals succeeds', async () => {
  const entry = await recordVitals(chart.nurse, chart.visit, { pulse: 80 });
  await launchBehindProxy(chart.nurse, `${chart.chartPath}/vitals-error?entryId=${entry.id}`);
  await typeText('Reason', 'Wrong patient');
  await pressAndLoseResponse('Strike out entry');

  await pressButton('Retry');

  expect(await screen.findByText('Entry struck out for Ramesh Kulkarni')).toBeOnTheScreen();
});

test('a switch that is set back before the retry is stored as set back', async () => {
  await launchBehindProxy(chart.doctor, `${chart.chartPath}/clinical-details`);
  await setSwitch('Medico-legal case (MLC)', true);
  await pressAndLoseResponse('Save details');

  await setSwitch('Medico-legal case (MLC)', false);
  await pressButton('Retry');

  await screen.findByText('Details saved for Ramesh Kulkarni');
  expect((await chart.doctor.api.get(chart.chartPath)).data.is_mlc).toBe(false);
});

test('a retried void succeeds', async () => {
  const [line] = (await fetchCharges()).results;
  await launchBehindProxy(chart.admin, `${chart.chartPath}/void-charge?lineId=${line.id}`);
  await typeText('Reason', 'Waived');
  await pressAndLoseResponse('Void charge');

  await pressButton('Retry');

  expect(await screen.findByText('Charge voided for Ramesh Kulkarni')).toBeOnTheScreen();
});

test('the price list is out of reach while a charge awaits its response', async () => {
  await chart.admin.api.post('/price-items', X_RAY);
  const { network } = await launchBehindProxy(chart.nurse, `${chart.chartPath}/add-charge`);
  await pressButton(/Chest X-ray/);
  network.fault = (_response, forwardRequest) => forwardRequest();

  await pressButton('Add ₹400');

  expect(
    await screen.findByRole('button', { name: 'Price list', disabled: true }),
  ).toBeOnTheScreen();
});

describe('an unconfirmed charge', () => {
  beforeEach(async () => {
    await chart.admin.api.post('/price-items', X_RAY);
    await chart.admin.api.post('/price-items', ECG);
    await launchBehindProxy(chart.nurse, `${chart.chartPath}/add-charge`);
    await pressButton(/Chest X-ray/);
    await pressAndLoseResponse('Add ₹400');
  });

  test('is billed once when it is chosen from the price list again', async () => {
    await pressButton('Price list');
    await pressButton(/Chest X-ray/);
    await pressButton('Add ₹400');

    await screen.findByText('₹400 added to the bill of Ramesh Kulkarni');
    expect((await fetchCharges()).total_amount).toBe('1900.00');
  });

  test('does not keep another price item from being billed', async () => {
    await pressButton('Price list');
    await pressButton(/ECG/);
    await pressButton('Add ₹250');

    await screen.findByText('₹250 added to the bill of Ramesh Kulkarni');
    expect((await fetchCharges()).total_amount).toBe('2150.00');
  });

  test('is billed once when it is chosen again after another unconfirmed item', async () => {
    await pressButton('Price list');
    await pressButton(/ECG/);
    await pressAndLoseResponse('Add ₹250');

    await pressButton('Price list');
    await pressButton(/Chest X-ray/);
    await pressButton('Add ₹400');

    await screen.findByText('₹400 added to the bill of Ramesh Kulkarni');
    expect((await fetchCharges()).total_amount).toBe('2150.00');
  });

  test('is not reported as added after an admin voided it', async () => {
    const line = (await fetchCharges()).results.find(({ source }) => source === 'manual');
    await chart.admin.api.post(`/charges/${line.id}/void`, { reason: 'Not done' });

    await pressButton('Retry');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });
});
