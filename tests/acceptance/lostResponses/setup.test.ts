import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { createHospital, createWard, generateMobile, type Hospital } from '../../support/hospital';
import { pressButton, pressControl, typeText } from '../support/actions';
import {
  dropNextResponse,
  EARLIER_ATTEMPT_MESSAGE,
  launchBehindProxy,
  pressAndLoseResponse,
  UNCONFIRMED_MESSAGE,
} from './steps';

let hospital: Hospital;

beforeEach(async () => {
  hospital = await createHospital();
});

async function fillNewOtRoom() {
  const app = await launchBehindProxy(hospital.admin, '/setup/ot-rooms/new');
  await typeText('Room name', 'OT 1');
  await typeText('Hourly rate', '3000');
  return app;
}

test('a retried ward type is saved', async () => {
  await launchBehindProxy(hospital.admin, '/setup/ward-types/new');
  await typeText('Ward type name', 'Cardiac ICU');
  await pressControl('radio', 'ICU');
  await typeText('Daily rate', '5000');
  await pressAndLoseResponse('Save ward type');

  await pressButton('Retry');

  expect(await screen.findByText('Cardiac ICU saved')).toBeOnTheScreen();
});

test('a retried ward appears in the list behind its form', async () => {
  await createWard(hospital);
  await launchBehindProxy(hospital.admin, '/setup/wards');
  await pressButton('Add ward');
  await typeText('Ward name', 'Ward B');
  await pressAndLoseResponse('Save ward');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /Ward B/ })).toBeOnTheScreen();
});

test('a retried bed range reports all of its beds', async () => {
  await createWard(hospital);
  await launchBehindProxy(hospital.admin, '/setup/beds/new');
  await typeText('First bed number', 'A-04');
  await typeText('How many beds', '5');
  await pressAndLoseResponse('Add 5 beds');

  await pressButton('Retry');

  expect(await screen.findByText('5 beds added to Ward A')).toBeOnTheScreen();
});

test('a retried OT room is saved', async () => {
  await fillNewOtRoom();
  await pressAndLoseResponse('Save room');

  await pressButton('Retry');

  expect(await screen.findByText('OT 1 saved')).toBeOnTheScreen();
});

test('a rate that changed before the retry is not reported as saved', async () => {
  await fillNewOtRoom();
  await pressAndLoseResponse('Save room');

  await typeText('Hourly rate', '3500');
  await pressButton('Retry');

  expect(await screen.findByText(EARLIER_ATTEMPT_MESSAGE)).toBeOnTheScreen();
});

test('values that were never sent do not count as an earlier try', async () => {
  const { network } = await fillNewOtRoom();
  network.setAirplaneMode(true);
  await pressButton('Save room');
  await screen.findByText(/^This needs a connection/);
  network.setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
  await typeText('Hourly rate', '3500');
  await pressAndLoseResponse('Retry');

  await pressButton('Retry');

  expect(await screen.findByText('OT 1 saved')).toBeOnTheScreen();
});

test('a retried price item is saved', async () => {
  await launchBehindProxy(hospital.admin, '/setup/prices/new');
  await typeText('Item name', 'Admission fee');
  await typeText('Short code', 'ADM');
  await typeText('Price', '500');
  await pressControl('radio', 'Admission');
  await pressAndLoseResponse('Save item');

  await pressButton('Retry');

  expect(await screen.findByText('Admission fee saved')).toBeOnTheScreen();
});

test('a retried invite is saved', async () => {
  await launchBehindProxy(hospital.admin, '/staff/invite?role=doctor');
  await typeText('Full name', 'Dr Iyer');
  await typeText('Mobile number', generateMobile());
  await pressAndLoseResponse('Add to staff');

  await pressButton('Retry');

  expect(await screen.findByText('Dr Iyer can now sign in')).toBeOnTheScreen();
});

test('a second tap does not undo a deactivation', async () => {
  await launchBehindProxy(hospital.admin, `/staff/${hospital.doctor.staffId}`);
  await pressAndLoseResponse('Deactivate');
  await screen.findByText(/^Deactivated\./);

  await pressButton(/^(De|Re)activate$/);

  expect(await screen.findByText('Dr Rao deactivated')).toBeOnTheScreen();
});

test('the notice of an unconfirmed logo removal goes with the logo', async () => {
  await hospital.admin.api.put('/logo', readFileSync('client/assets/icon.png'), {
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  await launchBehindProxy(hospital.admin, '/setup/logo');
  dropNextResponse();

  await pressButton('Remove');

  await screen.findByText('No logo yet');
  expect(screen.queryByText(UNCONFIRMED_MESSAGE)).not.toBeOnTheScreen();
});
