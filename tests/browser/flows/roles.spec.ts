import {
  addMember,
  admitPatient,
  createHospital,
  createWard,
  registerPatient,
} from '../../support/hospital';
import { createSurgicalHospital, requestOtCase } from '../../support/ot';
import { getDateFromToday } from '../../support/time';
import { expect, test } from '../support/fixtures';
import {
  fillFields,
  getVisibleText,
  pickTime,
  pressButton,
  pressRadio,
  pressTab,
  signInToHospital,
} from './steps';

test('a nurse charts a round offline, and it reaches the server on reconnection', async ({
  page,
  context,
  openApp,
  captureScreen,
}) => {
  const hospital = await createHospital();
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');
  const { beds } = await createWard(hospital);
  await admitPatient(hospital, beds[0], { patient: { name: 'Joseph Mathew' } });
  const lastVisit = await admitPatient(hospital, beds[1]);
  await openApp('/');
  await signInToHospital(page, nurse);
  await pressTab(page, 'Patients');
  await pressButton(page, 'Start vitals round');
  await fillFields(page, { Pulse: '76' });

  await context.setOffline(true);
  await pressButton(page, 'Save and next: A-02');
  await expect(getVisibleText(page, 'Save and finish')).toBeVisible();
  await fillFields(page, { Pulse: '126' });
  await pressButton(page, 'Save and finish');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Queued')).toHaveCount(2);
  await captureScreen('ward-list-offline');
  await context.setOffline(false);

  await expect(getVisibleText(page, 'Queued')).toHaveCount(0);
  const { data: vitals } = await hospital.doctor.api.get(`/visits/${lastVisit.id}/vitals`);
  expect(vitals.results).toMatchObject([{ pulse: 126 }]);
});

test('a doctor books, starts and completes an OT case', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const { doctor } = await createSurgicalHospital();
  await openApp('/');
  await signInToHospital(page, doctor);

  await pressTab(page, 'Patients');
  await pressButton(page, /^A-01 Ramesh Kulkarni/);
  await pressButton(page, 'Actions');
  await pressButton(page, 'Book OT');
  await fillFields(page, { Procedure: 'Appendectomy' });
  await pressRadio(page, 'OT 1');
  await pickTime(page, 'Start time', `${getDateFromToday(1)} 09:00`);
  await pressButton(page, 'Book OT 1');
  await pressButton(page, 'Start case');
  await pressButton(page, 'Complete case');
  await fillFields(page, { 'OT notes': 'Uneventful.' });
  await pressButton(page, 'Complete and add charges');

  await expect(getVisibleText(page, 'Done')).toBeVisible();
  await captureScreen('ot-case');
});

test('the front desk admits a returning patient from a free bed', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const hospital = await createHospital();
  const clerk = await addMember(hospital.admin, 'staff', 'Deepa Salvi');
  await createWard(hospital);
  const patient = await registerPatient(hospital);
  await openApp('/');
  await signInToHospital(page, clerk);

  await pressTab(page, 'Beds');
  await pressButton(page, /^A-02 · Free/);
  await pressButton(page, 'Admit to A-02');
  await page.getByLabel('10-digit mobile number', { exact: true }).fill(patient.mobile);
  await pressButton(page, 'Admit');
  await pressButton(page, 'Continue with A-02');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('radio', { name: 'Dr Rao' })).toBeChecked();
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Admitting complaint': 'Chest pain since morning' });
  await pressButton(page, 'Admit to A-02');
  await expect(page.getByRole('button', { name: 'Print or share' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Admitted: Ward A · A-02')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^A-02 · Ramesh Kulkarni/ })).toBeVisible();
  await pressTab(page, 'Home');
  await expect(getVisibleText(page, '1 of 3 beds')).toBeVisible();
  await captureScreen('dashboard');
});

test('the front desk accepts a transfer and frees the old bed', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const hospital = await createHospital();
  const clerk = await addMember(hospital.admin, 'staff', 'Deepa Salvi');
  const { beds } = await createWard(hospital);
  await createWard(hospital, { name: 'ICU-A', kind: 'icu', bedLabels: ['ICU-01'] });
  const visit = await admitPatient(hospital, beds[0]);
  await hospital.doctor.api.post('/transfers', {
    visit_id: visit.id,
    target_kind: 'icu',
    urgency: 'routine',
    reason: 'Needs monitoring',
  });
  await openApp('/');
  await signInToHospital(page, clerk);

  await pressButton(page, 'Transfers, 1 pending');
  await expect(getVisibleText(page, 'Needs monitoring')).toBeVisible();
  await captureScreen('transfers');
  await pressButton(page, 'Accept and choose bed');
  await pressRadio(page, 'ICU-01');
  await pressButton(page, 'Move to ICU-01');
  await expect(page.getByRole('heading', { name: 'No one is waiting' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressTab(page, 'Beds');
  await pressButton(page, /^A-01 · Cleaning/);
  await pressButton(page, 'Bed ready');

  await expect(page.getByRole('button', { name: /^A-01 · Free/ })).toBeVisible();
});

test('the front desk gives a waiting OT case its room and time', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const hospital = await createSurgicalHospital();
  await requestOtCase(hospital);
  await openApp('/', await addMember(hospital.admin, 'staff', 'Deepa Salvi'));

  await pressTab(page, 'OT');
  await pressButton(page, '1 case needs a room and time');
  await pressButton(page, 'Assign room and time');
  await pressRadio(page, 'OT 1');
  await pickTime(page, 'Start time', `${getDateFromToday(1)} 09:00`);
  await captureScreen('ot-slot');
  await pressButton(page, 'Book this slot');

  await expect(page.getByRole('heading', { name: 'No case is waiting' })).toBeVisible();
});

test('a dashboard tile of a unit without beds leads the admin to the set-up', async ({
  page,
  openApp,
}) => {
  const hospital = await createHospital();
  await createWard(hospital);
  await openApp('/', hospital.admin);

  await pressButton(page, /^ICU — Not set up/);

  await expect(page.getByRole('button', { name: 'Open Facility setup' })).toBeVisible();
});
